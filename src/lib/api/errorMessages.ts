import { t } from 'i18next';

import { formatNumber } from '@/lib/locale';

import { ApiError } from './ApiError';
import type { Schemas } from './types';

/** The partner's words for any error. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.errors.unexpected');
  return t(`common.errors.${error.code}`, { defaultValue: t('common.errors.unexpected') });
}

export function describeFieldError({ code, limit = 0 }: Omit<Schemas['FieldError'], 'field'>): string {
  return t(`common.fieldErrors.${code}`, {
    count: limit,
    limit: formatNumber(limit),
    defaultValue: t('common.fieldErrors.invalid'),
  });
}
