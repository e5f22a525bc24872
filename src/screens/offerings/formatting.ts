import { t } from 'i18next';

import type { Tone } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatDayAndTime } from '@/lib/dateTime';
import { formatDuration } from '@/lib/duration';
import { getLanguageName } from '@/lib/languages';
import { formatTimezone } from '@/lib/timezone';

type Offering = Schemas['Offering'];

/** A draft may have no title yet. */
export function getOfferingTitle({ title }: Pick<Offering, 'title'>): string {
  return title || t('drafts.untitled');
}

export function describeAvailability(offering: Offering, now: number): { label: string; tone: Tone } | null {
  const { status, nextSessionStartsAt, hasBookableSession, timezone } = offering;
  if (status === 'archived') return null;
  if (!nextSessionStartsAt) {
    return { label: t('offerings.noSessions'), tone: status === 'published' ? 'warning' : 'neutral' };
  }
  if (status === 'published' && !hasBookableSession) return { label: t('offerings.nothingToBook'), tone: 'warning' };
  return { label: t('offerings.next', { time: formatDayAndTime(nextSessionStartsAt, timezone, now) }), tone: 'info' };
}

function formatGroupSize({ minGroup, maxGroup }: Offering): string {
  if (minGroup === 0 || maxGroup === 0) return '';
  if (minGroup === maxGroup) return t('common.guestCount', { count: maxGroup });
  return t('offerings.facts.groupRange', { minGroup, maxGroup });
}

/** The offering's short fields as label and value, with "Not set" where a draft has none. */
export function listOfferingFacts(offering: Offering): { label: string; value: string }[] {
  const { durationMin, bookingCutoffMin } = offering;
  const facts = [
    ['category', offering.category],
    ['duration', durationMin > 0 && formatDuration(durationMin)],
    ['groupSize', formatGroupSize(offering)],
    ['languages', offering.languages.map(getLanguageName).join(', ')],
    ['timezone', formatTimezone(offering.timezone)],
    ['confirmation', t(offering.instantConfirmation ? 'offerings.facts.instant' : 'offerings.facts.onRequest')],
    [
      'cutoff',
      bookingCutoffMin > 0
        ? t('offerings.facts.cutoffBefore', { duration: formatDuration(bookingCutoffMin) })
        : t('offerings.facts.cutoffAtStart'),
    ],
  ] as const;
  return facts.map(([name, value]) => ({ label: t(`offerings.facts.${name}`), value: value || t('offerings.notSet') }));
}
