import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';

export const PARTNER_ID = '0198a000-0000-7000-8000-000000000001';
export const USER_ID = '0198a000-0000-7000-8000-000000000002';
const TIMEZONE = 'Europe/Madrid';

export function getInstantFromNow(hourCount: number) {
  return new Date(Date.now() + hourCount * 3_600_000).toISOString();
}

export function createAccountFixture(overrides: Partial<Schemas['Account']> = {}): Schemas['Account'] {
  return {
    id: USER_ID,
    email: 'kai@example.test',
    erasureAt: null,
    profile: {
      id: PARTNER_ID,
      authUserId: USER_ID,
      businessName: 'Picos Trails',
      partnerType: 'tour_operator',
      phone: '+34612345678',
      formattedPhone: '+34 612 34 56 78',
      currency: 'EUR',
      timezone: TIMEZONE,
      createdAt: '2026-01-05T09:00:00Z',
      deletionRequestedAt: null,
    },
    ...overrides,
  };
}

export function createOfferingFixture(overrides: Partial<Schemas['Offering']> = {}): Schemas['Offering'] {
  return {
    id: randomUUID(),
    partnerId: PARTNER_ID,
    kind: 'experience',
    title: 'High Ridge Guided Hike',
    description: 'A walk along the ridge.',
    category: 'outdoors',
    priceMinor: 4500,
    currency: 'EUR',
    minGroup: 1,
    maxGroup: 8,
    durationMin: 240,
    languages: ['en'],
    meetingPoint: { label: 'Cable car station', lat: 43.14, lng: -4.81 },
    photos: ['/photos/ridge.jpg'],
    photoDetails: [{ id: randomUUID(), url: '/photos/ridge.jpg', thumbnailUrl: '/photos/ridge-thumbnail.jpg' }],
    cancelPolicy: 'flexible',
    status: 'published',
    timezone: TIMEZONE,
    bookingCutoffMin: 0,
    instantConfirmation: false,
    updatedAt: getInstantFromNow(-24),
    version: 1,
    nextSessionStartsAt: getInstantFromNow(48),
    hasBookableSession: true,
    allowedActions: ['edit', 'pause', 'archive', 'duplicate', 'add_sessions'],
    ...overrides,
  };
}

export function createSessionFixture(overrides: Partial<Schemas['Session']> = {}): Schemas['Session'] {
  const startsAt = overrides.startsAt ?? getInstantFromNow(48);
  return {
    id: randomUUID(),
    offeringId: randomUUID(),
    offeringTitle: 'High Ridge Guided Hike',
    thumbnailUrl: null,
    timezone: TIMEZONE,
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + 4 * 3_600_000).toISOString(),
    localDate: new Date(startsAt).toLocaleDateString('en-CA', { timeZone: overrides.timezone ?? TIMEZONE }),
    capacity: 12,
    bookedCount: 0,
    status: 'open',
    salesStopped: false,
    activeBookingCount: 0,
    pendingBookingCount: 0,
    uncheckedBookingCount: 0,
    expectedGuestCount: 0,
    arrivedGuestCount: 0,
    allowedActions: ['edit_capacity', 'stop_sales', 'cancel', 'delete'],
    ...overrides,
  };
}

/** A pending booking of 4 participants in session. */
export function createBookingFixture(
  overrides: Partial<Schemas['Booking']> = {},
  session = createSessionFixture(),
): Schemas['Booking'] {
  const status = overrides.status ?? 'pending';
  const actionsByStatus: Partial<Record<Schemas['BookingStatus'], Schemas['BookingAction'][]>> = {
    pending: ['accept', 'decline'],
    confirmed: ['cancel'],
    no_show: ['complete'],
  };
  return {
    id: randomUUID(),
    reference: 'K7M2QX',
    sessionId: session.id,
    offeringId: session.offeringId,
    partnerId: PARTNER_ID,
    threadId: randomUUID(),
    travelerId: 'traveler-1',
    travelerFirstName: 'Hannah',
    participants: 4,
    participantNames: ['Hannah', 'Jonas', 'Mia', 'Ben'],
    currency: 'EUR',
    unitPriceMinor: 4500,
    totalMinor: 18000,
    feeMinor: 2700,
    cancelPolicy: 'flexible',
    status,
    declineReason: null,
    declineCode: null,
    startsAt: session.startsAt,
    endsAt: session.endsAt,
    localDate: session.localDate,
    responseDeadlineAt: getInstantFromNow(3.5),
    checkedInAt: null,
    createdAt: getInstantFromNow(-20.5),
    offeringTitle: session.offeringTitle,
    thumbnailUrl: null,
    meetingPointLabel: 'Cable car station',
    timezone: session.timezone,
    arrivedCount: null,
    note: '',
    settlementId: null,
    allowedActions: actionsByStatus[status] ?? [],
    ...overrides,
  };
}
