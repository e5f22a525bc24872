// Builds the demo account by replaying six months through the real API.
//
// The clock only moves forward, and no step is near a deadline. The periodic jobs that run meanwhile
// can therefore only do what a later run of the jobs would do, and every status is the same each time.
import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { Partner } from '../api/partner';
import type { Platform } from '../api/platform';
import { DEMO_CREDENTIALS } from '../credentials';
import { CATALOG, getPhotoPath, type OfferingKey, PROFILE, SAVED_REPLIES } from './catalog';
import { planCurrentSessions } from './currentPlan';
import { getLocalDate, getLocalInstant, type SessionPlan, type Step } from './plan';
import { listSessionSteps, type SeedClients } from './sessionSteps';
import { listSettlementSteps } from './settlementSteps';
import {
  ARCHIVED_DAYS_AGO,
  BOOKED_AHEAD_DAY_COUNT,
  HISTORY_DAY_COUNT,
  PAUSED_DAYS_AGO,
  planWeeklySessions,
  WEEKLY_SLOTS,
} from './weeklyPlan';

const SCHEDULED_AHEAD_DAY_COUNT = 90;

/** Creates one offering with all its sessions, and returns the steps that follow. */
async function createOffering(
  clients: SeedClients,
  key: OfferingKey,
  plans: SessionPlan[],
  now: Date,
): Promise<Step[]> {
  const { partner } = clients;
  const { input, photos, capacity } = CATALOG[key];
  const offering = await partner.createDraft(input, photos.map(getPhotoPath));
  const path = { id: offering.id };
  if (plans.length === 0) return [];

  const steps: Step[] = [];
  for (const plan of plans) {
    steps.push(...listSessionSteps(clients, await partner.createSession(offering, plan.startsAt, capacity), plan));
  }
  for (const slot of WEEKLY_SLOTS.filter(({ offeringKey }) => offeringKey === key && key !== 'meadow')) {
    const startDate = getLocalDate(now, BOOKED_AHEAD_DAY_COUNT + 1);
    const endDate = getLocalDate(now, SCHEDULED_AHEAD_DAY_COUNT);
    const body = { startDate, endDate, weekdays: [slot.weekday], startTimes: [slot.startTime], capacity };
    await partner.api.post('/offerings/{id}/sessions', { path, body });
  }
  await partner.api.post('/offerings/{id}/publish', { path });

  if (key === 'meadow') {
    const time = getLocalInstant(now, -ARCHIVED_DAYS_AGO, '09:00');
    steps.push({ time, run: () => partner.api.post('/offerings/{id}/archive', { path }) });
  }
  if (key === 'painting') {
    const time = getLocalInstant(now, -PAUSED_DAYS_AGO, '09:00');
    steps.push({ time, run: () => partner.api.post('/offerings/{id}/pause', { path }) });
  }
  return steps;
}

function setBookingMail(partner: Partner, isEnabled: boolean): Promise<unknown> {
  const body = { newBookings: isEnabled, expiringRequests: isEnabled, cancellations: isEnabled };
  return partner.api.patch('/notification-settings', { body });
}

async function runSteps(platform: Platform, steps: Step[], now: Date): Promise<void> {
  const pastSteps = steps.filter((step) => step.time <= now).sort((a, b) => a.time.getTime() - b.time.getTime());
  for (const step of pastSteps) {
    if (step.time > platform.getTime()) await platform.setClock(step.time);
    await step.run();
  }
}

/** Seeds an empty database, and leaves the server's clock at the real time. */
export async function seedDemoAccount(platform: Platform): Promise<void> {
  const now = new Date();
  await platform.setClock(subDays(now, HISTORY_DAY_COUNT + 7));
  const partner = await Partner.signUp(platform.apiUrl, DEMO_CREDENTIALS);
  const clients = { platform, partner };
  await partner.api.put('/profile', { body: PROFILE });
  for (const body of SAVED_REPLIES) await partner.api.put('/saved-replies/{id}', { path: { id: randomUUID() }, body });

  // Only the last day's bookings send e-mail; hundreds of deliveries would dominate the seed's duration.
  await setBookingMail(partner, false);
  const steps = [{ time: subHours(now, 24), run: () => setBookingMail(partner, true) }];

  const plans = [...planWeeklySessions(now), ...planCurrentSessions(now)];
  // The app lists the newest offering first.
  for (const key of (Object.keys(CATALOG) as OfferingKey[]).reverse()) {
    const offeringPlans = plans.filter((plan) => plan.offeringKey === key);
    steps.push(...(await createOffering(clients, key, offeringPlans, now)));
  }
  await runSteps(platform, [...steps, ...listSettlementSteps(clients, now)], now);

  await platform.setClock(new Date());
  await platform.runJobs();
}
