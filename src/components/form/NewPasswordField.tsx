import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/form/PasswordField';
import type { TextFieldProps } from '@/components/form/TextField';
import { limits } from '@/lib/api/limits.gen';

const { minLength } = limits.Credentials.password;

export function NewPasswordField(
  props: Pick<TextFieldProps, 'ref' | 'name' | 'label' | 'onSubmitEditing'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      passwordRules={`minlength: ${minLength};`}
      returnKeyType="go"
      hint={t('auth.passwordHint', { minLength })}
      {...props}
    />
  );
}
