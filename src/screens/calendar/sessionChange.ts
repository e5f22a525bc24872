import { t } from 'i18next';
import { array, number, object, string } from 'yup';

import { describeFieldError } from '@/lib/api/errorMessages';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { createCountSchema, createTextSchema } from '@/lib/form/fieldSchemas';
import { DEFAULT_CAPACITY } from '@/screens/sessions/schedule';

type Input = Schemas['SessionChangeInput'];
type Summary = Schemas['SessionChangeSummary'];

export type ChangeValues = Required<Input>;

export const CHANGE_ACTIONS: Input['action'][] = ['stop_sales', 'resume_sales', 'set_capacity', 'cancel'];

const { offeringIds: offeringLimits, capacity: capacityLimits, message: messageLimits } = limits.SessionChangeInput;

export function createInitialChange(offerings: Schemas['Offering'][], date: string): ChangeValues {
  const offeringIds = offerings.map(({ id }) => id);
  return { action: 'stop_sales', from: date, to: date, offeringIds, capacity: DEFAULT_CAPACITY, message: '' };
}

export const changeSchema = object({
  offeringIds: array()
    .min(offeringLimits.minItems, () => t('calendar.change.errors.offerings'))
    .max(offeringLimits.maxItems, () => describeFieldError({ code: 'too_many', limit: offeringLimits.maxItems })),
  capacity: number().when('action', { is: 'set_capacity', then: () => createCountSchema(capacityLimits) }),
  message: string().when('action', { is: 'cancel', then: () => createTextSchema(messageLimits) }),
});

/** The values that decide which sessions change. The message is not among them, so typing it sends no request. */
export function getPreviewInput({ action, from, to, offeringIds, capacity }: ChangeValues): Input {
  return { action, from, to, offeringIds, capacity: action === 'set_capacity' ? capacity : undefined };
}

export function getChangeInput(values: ChangeValues): Input {
  return { ...getPreviewInput(values), message: values.action === 'cancel' ? values.message.trim() : undefined };
}

export function describeChangeError(error: Schemas['FieldError']): string {
  if (error.field === 'to' && error.code === 'too_many') {
    return t('calendar.change.errors.tooMany', { limit: error.limit });
  }
  return describeFieldError(error);
}

export function canApplyChange({ sessionCount, blockingSessions }: Summary): boolean {
  return sessionCount > 0 && blockingSessions.length === 0;
}

/** What the change means for the guests who have booked. */
export function describeConsequence(action: Input['action'], { bookingCount, guestCount }: Summary): string {
  if (bookingCount === 0) return t('calendar.change.noBookings');
  return t(action === 'cancel' ? 'calendar.change.bookingsCancelled' : 'calendar.change.bookingsKept', {
    count: bookingCount,
    guests: t('common.guestCount', { count: guestCount }),
  });
}
