import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';
import { createRefetchQueue } from './refetchQueue';

const DELAY_MS = 200;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeQuery(queryFn: () => Promise<string>) {
  const queryClient = createQueryClient();
  const observer = new QueryObserver(queryClient, { queryKey: ['bookings'], queryFn });
  observer.subscribe(() => undefined);
  return { observer, queue: createRefetchQueue(queryClient, DELAY_MS) };
}

test('800 events cause one refetch', async () => {
  const queryFn = jest.fn(async () => 'data');
  const { queue } = observeQuery(queryFn);
  await jest.runAllTimersAsync();

  for (let index = 0; index < 800; index += 1) queue.add(['bookings', 'home']);
  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('events during the first request cause one more request after it', async () => {
  const queryFn = jest
    .fn(async () => 'after the events')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 10 * DELAY_MS, 'before the events')));
  const { observer, queue } = observeQuery(queryFn);

  queue.add(['bookings']);
  await jest.advanceTimersByTimeAsync(DELAY_MS);
  queue.add(['bookings']);
  await jest.runAllTimersAsync();

  expect(observer.getCurrentResult().data).toBe('after the events');
  expect(queryFn).toHaveBeenCalledTimes(2);
});
