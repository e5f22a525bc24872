import Info from 'lucide-react-native/icons/info';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import type { Schemas } from '@/lib/api/types';
import { useNow } from '@/lib/useNow';

import { describeOutcome } from '../describeBooking';

export function BookingNotice({ booking }: { booking: Schemas['Booking'] }): ReactElement | null {
  const outcome = describeOutcome(booking, useNow());
  return outcome && <Notice {...outcome} icon={booking.status === 'pending' ? Timer : Info} />;
}
