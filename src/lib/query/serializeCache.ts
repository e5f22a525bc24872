import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import type { Schemas } from '@/lib/api/types';
import { addDaysToLocalDate, getLocalDate } from '@/lib/dateTime';

type CacheEntry = PersistedClient['clientState']['queries'][number];

/** Android cannot read an AsyncStorage row above 2 MB. */
export const MAX_CACHE_BYTES = 1_800_000;
const MAX_PAGE_COUNT = 3;

const PRIORITIES = { startup: 0, today: 1, tomorrow: 2, other: 3 };

/** The session of a session's detail or guest list. */
function getSessionDate({ queryKey, state }: CacheEntry): { localDate: string; timezone: string } | undefined {
  const [root, kind] = queryKey;
  if (root === 'sessions' && kind === 'detail') return state.data as Schemas['Session'];
  if (root === 'bookings' && kind === 'session') return (state.data as Schemas['Booking'][])[0];
  return undefined;
}

function getPriority(entry: CacheEntry, now: number): number {
  if (entry.queryKey[0] === 'account' || entry.queryKey[0] === 'home') return PRIORITIES.startup;
  const session = getSessionDate(entry);
  if (!session) return PRIORITIES.other;
  const today = getLocalDate(now, session.timezone);
  if (session.localDate === today) return PRIORITIES.today;
  return session.localDate === addDaysToLocalDate(today, 1) ? PRIORITIES.tomorrow : PRIORITIES.other;
}

function limitPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Keeps the data, as stale, and drops the last refetch's failure: an Error does not survive JSON. */
function serializeEntry(entry: CacheEntry): string {
  const { state } = entry;
  const data = entry.queryType === 'infinite' ? limitPages(state.data as InfiniteData<unknown>) : state.data;
  const storedState: CacheEntry['state'] = {
    ...state,
    data,
    status: 'success',
    isInvalidated: true,
    error: null,
    fetchFailureCount: 0,
    fetchFailureReason: null,
    fetchMeta: null,
  };
  return JSON.stringify({ ...entry, state: storedState });
}

/** An upper bound: a UTF-16 unit takes at most 3 bytes of UTF-8. */
function estimateByteCount(text: string): number {
  return text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/** The JSON of client, with the entries that fit into MAX_CACHE_BYTES: by priority, then the most recent first. */
export function serializeCache({ timestamp, buster, clientState }: PersistedClient): string {
  const rankedEntries = clientState.queries
    .map((entry) => ({ entry, priority: getPriority(entry, timestamp) }))
    .sort(
      (first, second) =>
        first.priority - second.priority || second.entry.state.dataUpdatedAt - first.entry.state.dataUpdatedAt,
    );

  const serializedEntries: string[] = [];
  let remainingByteCount = MAX_CACHE_BYTES;
  for (const { entry } of rankedEntries) {
    const serializedEntry = serializeEntry(entry);
    const byteCount = estimateByteCount(serializedEntry);
    if (byteCount > remainingByteCount) continue;
    serializedEntries.push(serializedEntry);
    remainingByteCount -= byteCount;
  }
  // Joining the measured strings avoids a second JSON.stringify of the whole cache on the JavaScript thread.
  const serializedState = `{"mutations":[],"queries":[${serializedEntries.join(',')}]}`;
  return `{"timestamp":${timestamp},"buster":${JSON.stringify(buster)},"clientState":${serializedState}}`;
}
