import { useField } from 'formik';
import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/locale';
import { countCodePoints } from '@/lib/text';

import { Field, useFieldMessage, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'value' | 'onChangeText' | 'maxLength'> {
  label: string;
  /** Shows "18 / 80". Text past the limit is reported, never cut off. */
  counterLimit?: number;
}

export function TextField({ name, label, accessory, hint, counterLimit, ...inputProps }: TextFieldProps): ReactElement {
  const [{ value }, , { setValue }] = useField<string>(name);
  const hasError = useFieldMessage(name) !== undefined;
  const length = countCodePoints(value);
  const counter = counterLimit !== undefined && (
    <Text variant="caption" color={length > counterLimit ? 'danger' : 'textSecondary'} isTabular>
      {`${formatNumber(length)} / ${formatNumber(counterLimit)}`}
    </Text>
  );
  return (
    <Field name={name} label={label} accessory={accessory ?? counter} hint={hint}>
      <Input aria-label={label} hasError={hasError} value={value} onChangeText={setValue} {...inputProps} />
    </Field>
  );
}
