import { useProfile } from '@/screens/account/queries';

import { getLocalDate } from './dateTime';
import { useNow } from './useNow';

/** The current local date in the profile's timezone. */
export function useToday(): string {
  return getLocalDate(useNow(), useProfile().timezone);
}
