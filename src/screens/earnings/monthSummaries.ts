import type { Schemas } from '@/lib/api/types';

type MoneyTotal = Schemas['MoneyTotal'];

export interface ChartBar {
  month: string;
  netMinor: number;
  /** From 0 to 1, relative to the highest bar of the same currency. */
  ratio: number;
}

export interface MonthSummary {
  total: MoneyTotal;
  bars: ChartBar[];
}

function findTotal(totals: MoneyTotal[], currency: string): MoneyTotal {
  const emptyTotal = { currency, grossMinor: 0, feeMinor: 0, netMinor: 0, bookingCount: 0 };
  return totals.find((total) => total.currency === currency) ?? emptyTotal;
}

/**
 * One summary for each currency of the chart's months, profileCurrency first, so that no card appears or disappears
 * when a bar is selected. Without any income, one empty summary in profileCurrency.
 */
export function listMonthSummaries({ totals, history }: Schemas['Earnings'], profileCurrency: string): MonthSummary[] {
  const earned = new Set(history.flatMap((entry) => entry.totals.map(({ currency }) => currency)));
  const others = [...earned].filter((currency) => currency !== profileCurrency).sort();
  const currencies = earned.has(profileCurrency) || others.length === 0 ? [profileCurrency, ...others] : others;

  return currencies.map((currency) => {
    const amounts = history.map((entry) => ({
      month: entry.month,
      netMinor: findTotal(entry.totals, currency).netMinor,
    }));
    const maxNetMinor = Math.max(1, ...amounts.map(({ netMinor }) => netMinor));
    return {
      total: findTotal(totals, currency),
      bars: amounts.map((amount) => ({ ...amount, ratio: amount.netMinor / maxNetMinor })),
    };
  });
}

/** The totals of month as another month's chart has them, with empty details. Undefined if it has no such bar. */
export function deriveFromHistory({ history }: Schemas['Earnings'], month: string): Schemas['Earnings'] | undefined {
  const entry = history.find((candidate) => candidate.month === month);
  return entry && { month, totals: entry.totals, history, offerings: [], upcoming: [], noShows: [] };
}
