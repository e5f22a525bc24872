import type { ReactElement } from 'react';
import { object } from 'yup';

import { Chip, ChipGroup } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { createTextSchema, type TextLimits } from '@/lib/form/fieldSchemas';
import { useApiForm } from '@/lib/form/useApiForm';

import type { ConfirmDialogProps } from './ConfirmDialog';
import { FormDialog } from './FormDialog';

interface Props extends Omit<ConfirmDialogProps, 'onConfirm' | 'isBusy' | 'error'> {
  fieldLabel: string;
  placeholder?: string;
  initialText?: string;
  limits: TextLimits;
  /** Common answers; a tap fills the field. */
  suggestions?: string[];
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  onSubmit(text: string): Promise<unknown>;
}

/** A confirmation that takes one text: a reason, a message or a note. */
export function TextPromptDialog({
  fieldLabel,
  placeholder,
  initialText = '',
  limits,
  suggestions,
  onSubmit,
  children,
  ...dialogProps
}: Props): ReactElement {
  const form = useApiForm({
    initialValues: { text: initialText },
    validationSchema: object({ text: createTextSchema(limits) }),
    mapFieldError: () => ({ field: 'text' }),
    onSubmit: async ({ text }) => {
      await onSubmit(text.trim());
      dialogProps.onDismiss();
    },
  });

  return (
    <FormDialog form={form} {...dialogProps}>
      {children}
      {suggestions && (
        <ChipGroup>
          {suggestions.map((text) => (
            <Chip
              key={text}
              label={text}
              isSelected={form.values.text === text}
              onPress={() => form.setFieldValue('text', text)}
            />
          ))}
        </ChipGroup>
      )}
      <TextField name="text" label={fieldLabel} placeholder={placeholder} multiline />
    </FormDialog>
  );
}
