import type { Schemas } from '@/lib/api/types';

import type { Tone } from './theme';

export const bookingStatusTones: Record<Schemas['BookingStatus'], Tone> = {
  pending: 'warning',
  confirmed: 'info',
  completed: 'success',
  no_show: 'neutral',
  declined: 'danger',
  cancelled_by_traveler: 'danger',
  cancelled_by_partner: 'danger',
};

export const offeringStatusTones: Record<Schemas['OfferingStatus'], Tone> = {
  draft: 'neutral',
  published: 'success',
  paused: 'warning',
  archived: 'neutral',
};

export const settlementStatusTones: Record<Schemas['SettlementStatus'], Tone> = {
  scheduled: 'info',
  processing: 'warning',
  paid: 'success',
  failed: 'danger',
};
