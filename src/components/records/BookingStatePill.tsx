import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/Pill';
import type { Schemas } from '@/lib/api/types';
import { formatTimeSpan } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';

import { BookingStatusPill } from './BookingStatusPill';

/** What matters most about a booking now: the time left to answer, its check-in, or else its status. */
export function BookingStatePill({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const remainingMs = Date.parse(booking.responseDeadlineAt) - useNow();

  if (booking.status === 'pending') {
    const label =
      remainingMs > 0 ? t('bookings.timeLeft', { time: formatTimeSpan(remainingMs) }) : t('bookings.expired');
    return <Pill tone="warning" icon={Timer} label={label} />;
  }
  if (booking.status === 'confirmed' && booking.checkedInAt) {
    return <Pill tone="success" icon={Check} label={t('bookings.checkedIn')} />;
  }
  return <BookingStatusPill status={booking.status} />;
}
