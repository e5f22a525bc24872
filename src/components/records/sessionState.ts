import { t } from 'i18next';

import type { Tone } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatTimeSpan, MINUTE_MS } from '@/lib/dateTime';

const COUNTDOWN_START_MS = 120 * MINUTE_MS;

/** The one fact about session that matters most at now, or null for a session that is simply on sale. */
export function describeSessionState(session: Schemas['Session'], now: number): { label: string; tone: Tone } | null {
  const timeUntilStart = Date.parse(session.startsAt) - now;
  if (session.status === 'cancelled') return { label: t('sessions.state.cancelled'), tone: 'danger' };
  if (session.status === 'completed' || Date.parse(session.endsAt) <= now) {
    return { label: t('sessions.state.ended'), tone: 'neutral' };
  }
  if (timeUntilStart <= 0) return { label: t('sessions.state.started'), tone: 'success' };
  if (timeUntilStart < COUNTDOWN_START_MS) {
    return { label: t('sessions.state.startsIn', { time: formatTimeSpan(timeUntilStart) }), tone: 'info' };
  }
  if (session.salesStopped) return { label: t('sessions.state.salesStopped'), tone: 'warning' };
  if (session.status === 'full') return { label: t('sessions.state.full'), tone: 'neutral' };
  return null;
}
