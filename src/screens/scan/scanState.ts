import { t } from 'i18next';

import { hasErrorCode } from '@/lib/api/ApiError';
import { describeError } from '@/lib/api/errorMessages';
import type { Schemas } from '@/lib/api/types';

import { describeCheckIn, type CheckInDescription } from './describeCheckIn';

/** One submitted code. It has neither response nor error while its request is in flight. */
export interface Scan {
  id: number;
  code: string;
  source: 'camera' | 'keyboard';
  response?: Schemas['CheckInResponse'];
  error?: unknown;
}

/** `neutral` means that the server has not decided. */
type ScanDescription = Omit<CheckInDescription, 'tone'> & { tone: CheckInDescription['tone'] | 'neutral' };

export function describeScan({ response, error }: Scan, now: number): ScanDescription {
  if (response) return describeCheckIn(response, now);
  if (!error) return { tone: 'neutral', title: t('scan.checking'), detail: '' };
  const detail = hasErrorCode(error, 'network') ? t('scan.failed.detail') : describeError(error);
  return { tone: 'neutral', title: t('scan.failed.title'), detail };
}

/** Applies a later change of scan's booking. An undone check-in leaves no result to show. */
export function applyBookingChange(scan: Scan | null, booking: Schemas['Booking']): Scan | null {
  if (scan?.response?.booking?.id !== booking.id) return scan;
  if (!booking.checkedInAt) return null;
  const { attendance, booking: previousBooking } = scan.response;
  const difference = (booking.arrivedCount ?? 0) - (previousBooking.arrivedCount ?? 0);
  const nextAttendance = attendance && { ...attendance, arrivedGuestCount: attendance.arrivedGuestCount + difference };
  return { ...scan, response: { ...scan.response, booking, attendance: nextAttendance } };
}

/** A typed code that matched no booking, so that it can be corrected instead of typed again. */
export function getUnmatchedCode(scan: Scan | null): string {
  return scan?.source === 'keyboard' && !scan.response?.booking ? scan.code : '';
}
