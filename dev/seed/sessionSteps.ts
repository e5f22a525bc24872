import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import type { Schemas } from '@/lib/api/types';
import type { Partner } from '../api/partner';
import type { Platform } from '../api/platform';
import type { BookingPlan, MessagePlan, SessionPlan, Step } from './plan';

const DECLINE_REASON = 'Our second guide is away that day. Could you come next week?';
const CANCELLATION_MESSAGE = 'We are sorry: the minibus is in the workshop, and we have fewer seats than planned.';

export interface SeedClients {
  platform: Platform;
  partner: Partner;
}

async function sendMessage({ platform, partner }: SeedClients, threadId: string, plan: MessagePlan): Promise<void> {
  if (plan.senderRole === 'traveler') {
    const message = await platform.sendTravelerMessage(threadId, plan.text);
    if (!plan.isUnread) await partner.markRead(message);
  } else {
    await partner.sendMessage(threadId, plan.text);
    if (!plan.isUnread) await platform.consumer.post('/consumer/threads/{id}/read', { path: { id: threadId } });
  }
}

function listBookingSteps(clients: SeedClients, session: Schemas['Session'], plan: BookingPlan): Step[] {
  const { platform, partner } = clients;
  const { participantNames, createdAt, note, messages = [] } = plan;
  const answeredAt = addMinutes(createdAt, 25);
  const cancelledAt = addHours(createdAt, 20);
  // The first step assigns it, and every other step is later.
  let booking: Schemas['ConsumerBooking'];

  const createStep: Step = {
    time: createdAt,
    run: async () => {
      booking = await platform.createBooking(session, { participantNames });
      if (note) await partner.api.patch('/bookings/{id}', { path: { id: booking.id }, body: { note } });
    },
  };
  const acceptStep: Step = {
    time: answeredAt,
    run: () => partner.api.post('/bookings/{id}/accept', { path: { id: booking.id } }),
  };
  const checkIn = async (): Promise<void> => {
    const { result, reason } = await partner.api.post('/checkin', { body: { qrToken: booking.qrToken } });
    if (result !== 'checked_in') throw new Error(`Check-in of ${booking.reference} returned ${result} (${reason}).`);
  };
  const decline = (): Promise<unknown> =>
    partner.api.post('/bookings/{id}/decline', { path: { id: booking.id }, body: { reason: DECLINE_REASON } });
  const cancelAsTraveler = (): Promise<unknown> =>
    platform.consumer.post('/consumer/bookings/{id}/cancel', { path: { id: booking.id } });
  const cancelAsPartner = (): Promise<unknown> =>
    partner.api.post('/bookings/{id}/cancel', { path: { id: booking.id }, body: { message: CANCELLATION_MESSAGE } });

  const stepsByOutcome: Record<BookingPlan['outcome'], Step[]> = {
    pending: [{ time: addMinutes(createdAt, 24 * 60 + 1), run: () => platform.runJobs() }],
    confirmed: [acceptStep],
    checked_in: [acceptStep, { time: plan.checkedInAt ?? subMinutes(session.startsAt, 10), run: checkIn }],
    declined: [{ time: answeredAt, run: decline }],
    cancelled_by_traveler: [acceptStep, { time: cancelledAt, run: cancelAsTraveler }],
    cancelled_by_partner: [acceptStep, { time: cancelledAt, run: cancelAsPartner }],
  };
  const messageSteps = messages.map((message) => ({
    time: message.sentAt,
    run: () => sendMessage(clients, booking.threadId, message),
  }));
  return [createStep, ...stepsByOutcome[plan.outcome], ...messageSteps];
}

export function listSessionSteps(clients: SeedClients, session: Schemas['Session'], plan: SessionPlan): Step[] {
  const steps = plan.bookings.flatMap((booking) => listBookingSteps(clients, session, booking));
  if (plan.cancellation) {
    const { cancelledAt, message } = plan.cancellation;
    const options = { path: { id: session.id }, body: { message } };
    steps.push({ time: cancelledAt, run: () => clients.partner.api.post('/sessions/{id}/cancel', options) });
  }
  // Past the no-show deadline, one run of the jobs gives every booking its final status.
  return [...steps, { time: addMinutes(session.endsAt, 121), run: () => clients.platform.runJobs() }];
}
