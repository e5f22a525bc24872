import { t } from 'i18next';

import type { Tone } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatDayAndTime } from '@/lib/dateTime';

type Booking = Schemas['Booking'];

/** The deadline of a request, or the reason for a decline. Null for any other status. */
export function describeOutcome(booking: Booking, now: number): { tone: Tone; message: string } | null {
  const { status, declineCode, declineReason, responseDeadlineAt, timezone } = booking;
  if (status === 'pending') {
    const message =
      Date.parse(responseDeadlineAt) > now
        ? t('bookings.detail.answerBy', { time: formatDayAndTime(responseDeadlineAt, timezone, now) })
        : t('common.errors.deadline_passed');
    return { tone: 'warning', message };
  }
  if (status !== 'declined') return null;
  const message = declineCode
    ? t(`bookings.detail.declineCodes.${declineCode}`)
    : t('bookings.detail.declineReason', { reason: declineReason });
  return { tone: 'neutral', message };
}

export function describeEvent({ type, actor, checkInMethod }: Schemas['BookingEvent'], name: string): string {
  if (type === 'checked_in' && checkInMethod === 'manual') return t('bookings.activity.checkedInManually');
  if (actor !== 'partner' && (type === 'confirmed' || type === 'declined' || type === 'completed')) {
    return t(`bookings.activity.${type}Automatically`);
  }
  return t(`bookings.activity.${type}`, { name });
}

/** Whether the booking has become income or is still on course to. */
export function isEarning({ status }: Booking): boolean {
  return status === 'pending' || status === 'confirmed' || status === 'completed';
}
