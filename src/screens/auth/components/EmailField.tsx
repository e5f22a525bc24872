import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/form/TextField';

export function EmailField(props: Pick<TextFieldProps, 'returnKeyType' | 'onSubmitEditing'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  );
}
