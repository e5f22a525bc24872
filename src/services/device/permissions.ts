import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/services/types';

/** Android reports `denied` after a first refusal too; only canAskAgain tells whether a request shows a prompt. */
export function convertToPermissionStatus({ status, granted, canAskAgain }: PermissionResponse): PermissionStatus {
  // Android 13 and later can hold the notification permission while the app's notifications are switched off.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
