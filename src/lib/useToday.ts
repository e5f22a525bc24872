import { useProfile } from '@/screens/account/queries';

import { getLocalDate } from './dateTime';
import { useNow } from './useNow';

/** The current local date in timezone, which defaults to the profile's. */
export function useToday(timezone?: string): string {
  const profile = useProfile();
  return getLocalDate(useNow(), timezone ?? profile.timezone);
}
