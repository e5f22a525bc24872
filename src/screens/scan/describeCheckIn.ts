import { t } from 'i18next';

import type { Schemas } from '@/lib/api/types';
import { formatDayAndTime, formatRecentTime } from '@/lib/dateTime';

export interface CheckInDescription {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  detail: string;
}

export const HAPTICS_BY_TONE = { success: 'success', warning: 'warning', danger: 'error' } as const;

/** The time of booking's check-in, with its day unless that is today. */
export function formatCheckInTime({ checkedInAt, timezone }: Schemas['Booking'], now: number): string {
  return checkedInAt ? formatRecentTime(checkedInAt, timezone, now) : '';
}

/** The server's decision in the partner's words. */
export function describeCheckIn(
  { result, reason, booking, attendance }: Schemas['CheckInResponse'],
  now: number,
): CheckInDescription {
  if (!booking) return { tone: 'danger', title: t('scan.notFound.title'), detail: t('scan.notFound.detail') };

  const time = formatCheckInTime(booking, now);
  if (result === 'checked_in') {
    const attendanceText =
      attendance &&
      t('scan.checkedIn.attendance', { arrived: attendance.arrivedGuestCount, count: attendance.expectedGuestCount });
    const detail = [time, attendanceText].filter(Boolean).join(' · ');
    return { tone: 'success', title: t('scan.checkedIn.title'), detail };
  }
  if (result === 'already_checked_in') {
    return { tone: 'warning', title: t('scan.repeated.title'), detail: t('scan.repeated.detail', { time }) };
  }
  if (reason === 'too_early' || reason === 'too_late') {
    const start = formatDayAndTime(booking.startsAt, booking.timezone, now);
    return { tone: 'danger', title: t(`scan.${reason}.title`), detail: t(`scan.${reason}.detail`, { start }) };
  }
  return {
    tone: 'danger',
    title: t(`scan.invalidStatus.${booking.status}.title`),
    detail: t(`scan.invalidStatus.${booking.status}.detail`),
  };
}
