import { t } from 'i18next';
import { object, string } from 'yup';

import { describeFieldError } from '@/lib/api/errorMessages';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { countCodePoints } from '@/lib/text';

const { minLength } = limits.Credentials.password;

const emailSchema = string()
  .trim()
  .required(() => t('auth.emailRequired'))
  .matches(/^[^\s@]+@[^\s@]+$/, { message: () => t('auth.emailInvalid'), excludeEmptyString: true });

/** A password is never trimmed. Its upper limit is in bytes, which the server checks. */
export const passwordSchema = string().test({
  test: (value = '') => countCodePoints(value) >= minLength,
  message: ({ value }) =>
    value ? describeFieldError({ code: 'too_short', limit: minLength }) : t('auth.passwordRequired'),
});

export const credentialsSchema = object({ email: emailSchema, password: passwordSchema });

export const forgotPasswordSchema = object({ email: emailSchema });

export function mapCredentialError({ field, code }: Schemas['FieldError']): { message: string } | undefined {
  if (field === 'email') return code === 'taken' ? undefined : { message: t('auth.emailInvalid') };
  // The default text would report the byte limit as a number of characters.
  return code === 'too_long' ? { message: t('auth.passwordTooLong') } : undefined;
}
