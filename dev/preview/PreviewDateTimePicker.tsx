import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import type { DateTimePickerProps } from '@/services/types';

export function PreviewDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(value);
  return (
    <ConfirmDialog
      title={title}
      confirmLabel="Done"
      requiresConnection={false}
      onConfirm={() => onConfirm(text || value)}
      onDismiss={onDismiss}
    >
      <input
        type={mode}
        aria-label={`Pick a ${mode}`}
        value={text}
        min={minimumDate}
        onChange={(event) => setText(event.target.value)}
        style={{ font: '18px sans-serif', padding: 12 }}
      />
    </ConfirmDialog>
  );
}
