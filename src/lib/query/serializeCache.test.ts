import { dehydrate, type QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { createBookingFixture, createSessionFixture, getInstantFromNow } from '@test/fixtures';

import { createQueryClient } from './queryClient';
import { MAX_CACHE_BYTES, serializeCache } from './serializeCache';

function serializeClient(queryClient: QueryClient) {
  const json = serializeCache({ timestamp: Date.now(), buster: '1', clientState: dehydrate(queryClient) });
  const { queries } = (JSON.parse(json) as PersistedClient).clientState;
  return { queries, keys: queries.map(({ queryKey }) => queryKey), byteCount: Buffer.byteLength(json) };
}

test('the account and an old copy of today’s 800 guests outlast newer entries', () => {
  const queryClient = createQueryClient();
  const session = createSessionFixture({ startsAt: getInstantFromNow(0) });
  const bookings = Array.from({ length: 800 }, () => createBookingFixture({}, session));
  queryClient.setQueryData(['account'], {}, { updatedAt: 1 });
  queryClient.setQueryData(['bookings', 'session', session.id], bookings, { updatedAt: 2 });
  for (const index of [1, 2, 3, 4]) {
    queryClient.setQueryData(['earnings', index], 'x'.repeat(MAX_CACHE_BYTES / 4), { updatedAt: 10 + index });
  }

  expect(serializeClient(queryClient).keys).toEqual([
    ['account'],
    ['bookings', 'session', session.id],
    ['earnings', 4],
    ['earnings', 3],
  ]);
});

test('the limit counts bytes, not characters', () => {
  const queryClient = createQueryClient();
  for (const index of [1, 2, 3]) queryClient.setQueryData(['messages', index], '민'.repeat(MAX_CACHE_BYTES / 4));

  const { keys, byteCount } = serializeClient(queryClient);

  expect(keys).toHaveLength(1);
  expect(byteCount).toBeLessThan(MAX_CACHE_BYTES);
});

test('a long paged list keeps its first pages', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchInfiniteQuery({
    queryKey: ['threads'],
    queryFn: ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (page: number) => page + 1,
    pages: 5,
  });

  expect(serializeClient(queryClient).queries[0]?.state.data).toEqual({ pages: [1, 2, 3], pageParams: [1, 2, 3] });
});
