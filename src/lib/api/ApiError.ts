import { isAxiosError } from 'axios';

import type { Schemas } from './types';

/** `network` is a timeout or a failed connection: a write may or may not have reached the server. */
type ApiErrorCode = Schemas['ErrorCode'] | 'network';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number,
    readonly fieldErrors: Schemas['FieldError'][] = [],
  ) {
    super(`API request failed with status ${status} and code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later. */
export function isRetryable(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'internal', 'unavailable');
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['Problem']> | undefined>(error)) return error;
  if (!error.response) return new ApiError('network', 0);
  // A proxy's error page has no problem body.
  const { status, data } = error.response;
  return new ApiError(data?.code ?? (status === 401 ? 'unauthorized' : 'internal'), status, data?.errors);
}
