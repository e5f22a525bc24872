import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { useUserId } from '@/stores/authStore';

export function useAccount(): UseQueryResult<Schemas['Account']> {
  return useQuery({ queryKey: ['account'], queryFn: () => callApi('get', '/account'), enabled: useUserId() !== null });
}

/** For the screens that the navigator shows only once a profile exists. */
export function useProfile(): Schemas['PartnerProfile'] {
  const profile = useAccount().data?.profile;
  if (!profile) throw new Error('useProfile was called before the profile was loaded');
  return profile;
}
