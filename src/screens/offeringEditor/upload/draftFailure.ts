import { t } from 'i18next';
import { ValidationError } from 'yup';

import { ApiError, hasErrorCode, isRetryable } from '@/lib/api/ApiError';
import { describeError } from '@/lib/api/errorMessages';
import type { Draft } from '@/lib/drafts/draft';

import { mapFieldError } from '../requirements';

const CONFLICT_CODES = ['version_conflict', 'not_found', 'invalid_transition'] as const;

function describeFieldFailure({ field, message }: { field: string; message: string }): string {
  const label = t(`editor.fields.${field}`, { defaultValue: '' });
  return label ? t('drafts.fieldFailure', { field: label, message }) : message;
}

/** Null if the same upload may succeed later. */
export function convertToFailure(error: unknown): Draft['failure'] {
  if (isRetryable(error) || hasErrorCode(error, 'unauthorized', 'rate_limited', 'deletion_pending')) return null;
  const conflictCode = CONFLICT_CODES.find((code) => hasErrorCode(error, code));
  if (conflictCode) return { isConflict: true, message: t(`drafts.conflict.${conflictCode}`) };

  if (error instanceof ValidationError) {
    return { isConflict: false, message: describeFieldFailure({ field: error.path ?? '', message: error.message }) };
  }
  const [fieldError] = error instanceof ApiError ? error.fieldErrors : [];
  const message = fieldError ? describeFieldFailure(mapFieldError(fieldError)) : describeError(error);
  return { isConflict: false, message };
}
