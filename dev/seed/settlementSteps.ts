import { addDays } from 'date-fns/addDays';
import type { Schemas } from '@/lib/api/types';
import { waitUntil } from '../waitUntil';
import { getLocalDate, getLocalInstant, getLocalWeekday, type Step } from './plan';
import type { SeedClients } from './sessionSteps';
import { HISTORY_DAY_COUNT } from './weeklyPlan';

const FAILURE_REASON = 'The bank returned the transfer: the account holder’s name does not match.';

/** Newest first. All older settlements are paid. */
const RECENT_STATUSES: Schemas['SettlementStatus'][] = ['scheduled', 'processing', 'paid', 'failed'];

function listWeekSteps({ platform, partner }: SeedClients, runAt: Date, status: Schemas['SettlementStatus']): Step[] {
  const periodEnd = getLocalDate(runAt, -1);
  let settlementId: string;

  const createSettlement = async (): Promise<void> => {
    await platform.runSettlement(getLocalDate(runAt, -7), periodEnd);
    // The periodic job may have taken the run, and may still be working on it.
    settlementId = await waitUntil(`the settlement up to ${periodEnd} exists`, async () => {
      const { items } = await partner.api.get('/settlements', { query: { limit: 1, includeBookingIds: false } });
      return items.find((settlement) => settlement.periodEnd === periodEnd)?.id;
    });
    if (status !== 'scheduled') await platform.updateSettlement(settlementId, { status: 'processing' });
  };
  const steps: Step[] = [{ time: runAt, run: createSettlement }];
  if (status === 'paid' || status === 'failed') {
    const failureReason = status === 'failed' ? FAILURE_REASON : undefined;
    steps.push({
      time: addDays(runAt, 2),
      run: () => platform.updateSettlement(settlementId, { status, failureReason }),
    });
  }
  return steps;
}

/** One settlement on each Monday before today, for the week before it. */
export function listSettlementSteps(clients: SeedClients, now: Date): Step[] {
  const lastMonday = -(getLocalWeekday(now) - 1 || 7);
  const weekCount = Math.floor((HISTORY_DAY_COUNT + lastMonday) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const runAt = getLocalInstant(now, lastMonday - 7 * weekIndex, '06:00');
    return listWeekSteps(clients, runAt, RECENT_STATUSES[weekIndex] ?? 'paid');
  }).flat();
}
