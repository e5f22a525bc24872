import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Permission, PermissionStatus } from '@/services/types';

interface PermissionState {
  /** Null until the phone has answered. */
  status: PermissionStatus | null;
  request(): Promise<PermissionStatus>;
}

/** Reads the permission at mount, and again on focus and when the app resumes, since Settings can change it. */
export function usePermission(permission: Permission): PermissionState {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const readStatus = useCallback(() => void permission.getPermission().then(setStatus), [permission]);

  useEffect(readStatus, [readStatus]);
  useFocusEffect(
    useCallback(() => {
      readStatus();
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && readStatus());
      return () => subscription.remove();
    }, [readStatus]),
  );

  const request = useCallback(async () => {
    const nextStatus = await permission.requestPermission();
    setStatus(nextStatus);
    return nextStatus;
  }, [permission]);

  return { status, request };
}
