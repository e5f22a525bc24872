import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { ListRow } from '@/components/ListRow';
import { useColors } from '@/lib/useColors';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

/** A row of a flush Card. */
export function SwitchRow({ title, subtitle, value, isDisabled, onChange }: Props): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch aria-label={title} color={colors.action} value={value} disabled={isDisabled} onValueChange={onChange} />
      }
    />
  );
}
