import { t } from 'i18next';
import { object, string } from 'yup';

import { describeFieldError } from '@/lib/api/errorMessages';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { createTextSchema } from '@/lib/form/fieldSchemas';
import { passwordSchema } from '@/screens/auth/formSchema';

const requiredSchema = string().required(() => describeFieldError({ code: 'required' }));

export const profileSchema = object({
  businessName: createTextSchema(limits.ProfileInput.businessName),
  phone: createTextSchema(limits.ProfileInput.phone),
  currency: requiredSchema,
  timezone: requiredSchema,
});

export function mapProfileError({ field }: Schemas['FieldError']): { message: string } | undefined {
  return field === 'phone' ? { message: t('account.profile.phoneInvalid') } : undefined;
}

export const changePasswordSchema = object({ currentPassword: requiredSchema, newPassword: passwordSchema });
