import { t } from 'i18next';
import { object, string } from 'yup';

import { describeFieldError } from '@/lib/api/errorMessages';
import { limits } from '@/lib/api/limits.gen';
import { countCodePoints } from '@/lib/text';

const { minLength } = limits.Credentials.password;

export const emailSchema = string()
  .trim()
  .required(() => t('auth.emailRequired'))
  .matches(/^[^\s@]+@[^\s@]+$/, { message: () => t('auth.emailInvalid'), excludeEmptyString: true });

/** A password is never trimmed. Its upper limit is in bytes, which the server checks. */
export const passwordSchema = string().test({
  test: (value = '') => countCodePoints(value) >= minLength,
  message: () => describeFieldError({ code: 'too_short', limit: minLength }),
});

export const credentialsSchema = object({ email: emailSchema, password: passwordSchema });
