import type { Permission, PermissionStatus } from '@/services/types';

/** A request is granted unless `localStorage['daymark.preview.permission.<name>']` is `denied`. */
export function createPreviewPermission(name: 'camera' | 'location' | 'notifications'): Permission {
  const storageKey = `daymark.preview.permission.${name}`;
  const readStatus = (): PermissionStatus => (localStorage.getItem(storageKey) ?? 'undetermined') as PermissionStatus;
  return {
    getPermission: async () => readStatus(),
    requestPermission: async () => {
      if (readStatus() === 'undetermined') localStorage.setItem(storageKey, 'granted');
      return readStatus();
    },
  };
}
