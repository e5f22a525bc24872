import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { getLocalDate } from '@/lib/dateTime';
import { deviceLocale } from '@/lib/locale';
import { useApiMutation, type ApiMutation } from '@/lib/query/useApiMutation';
import { useFileExport } from '@/lib/query/useFileExport';
import { useUserId } from '@/stores/authStore';

type Account = Schemas['Account'];
type NotificationSettings = Schemas['NotificationSettings'];

const NOTIFICATION_SETTINGS_KEY = ['account', 'notificationSettings'];

export function useAccount(): UseQueryResult<Account> {
  return useQuery({ queryKey: ['account'], queryFn: () => callApi('get', '/account'), enabled: useUserId() !== null });
}

/** For the screens that the navigator shows only once a profile exists. */
export function useProfile(): Schemas['PartnerProfile'] {
  const profile = useAccount().data?.profile;
  if (!profile) throw new Error('useProfile was called before the profile was loaded');
  return profile;
}

export function updateCachedAccount(queryClient: QueryClient, changes: Partial<Account>): void {
  queryClient.setQueryData<Account>(['account'], (account) => account && { ...account, ...changes });
}

export function useSaveProfile(): ApiMutation<Schemas['PartnerProfile'], Schemas['ProfileInput']> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (input: Schemas['ProfileInput']) =>
      callApi('put', '/profile', { body: { ...input, phoneRegion: deviceLocale.countryCode } }),
    // The profile's timezone and currency determine the current day, month and default totals.
    invalidates: ['account', 'home', 'earnings'],
    errorDisplay: 'caller',
    onSuccess: (profile) => updateCachedAccount(queryClient, { profile }),
  });
}

export function useChangePassword(): ApiMutation<void, Schemas['ChangePasswordInput']> {
  return useApiMutation({
    mutationFn: (input: Schemas['ChangePasswordInput']) => callApi('post', '/account/password', { body: input }),
    invalidates: [],
    errorDisplay: 'caller',
  });
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery({ queryKey: NOTIFICATION_SETTINGS_KEY, queryFn: () => callApi('get', '/notification-settings') });
}

export function useUpdateNotificationSetting(
  name: keyof NotificationSettings,
): ApiMutation<NotificationSettings, boolean> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (isEnabled: boolean) => callApi('patch', '/notification-settings', { body: { [name]: isEnabled } }),
    invalidates: ['account'],
    // Responses for different settings can arrive out of order, so each one stores only its own setting.
    onSuccess: (response) =>
      queryClient.setQueryData<NotificationSettings>(
        NOTIFICATION_SETTINGS_KEY,
        (settings) => settings && { ...settings, [name]: response[name] },
      ),
  });
}

export function useExportAccount(): ApiMutation<void> {
  return useFileExport({
    mimeType: 'application/json',
    downloadFile: (options) => callApi('get', '/account/export', options),
    getFileName: () => `daymark-data-${getLocalDate(Date.now(), deviceLocale.timezone)}.json`,
  });
}
