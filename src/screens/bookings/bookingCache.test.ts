import { createBookingFixture } from '@test/fixtures';

import { createQueryClient } from '@/lib/query/queryClient';

import { indexListedBookings, storeBooking } from './bookingCache';

const booking = createBookingFixture({ status: 'confirmed' });
const checkedInBooking = { ...booking, checkedInAt: '2027-06-12T07:41:00Z' };
const listKey = ['bookings', 'list', { tab: 'confirmed' }];
const sessionKey = ['bookings', 'session', booking.sessionId];
const detailKey = ['bookings', 'detail', booking.id];
const listData = { pages: [{ items: [booking], nextCursor: null }], pageParams: [undefined] };

test('a stored booking reaches the paged lists and the list of its session', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(listKey, listData);
  queryClient.setQueryData(sessionKey, [booking]);

  storeBooking(queryClient, checkedInBooking);

  expect(queryClient.getQueryData(listKey)).toMatchObject({ pages: [{ items: [checkedInBooking] }] });
  expect(queryClient.getQueryData(sessionKey)).toEqual([checkedInBooking]);
});

test('a list keeps its age when one of its bookings is stored', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(listKey, listData, { updatedAt: 1000 });

  storeBooking(queryClient, checkedInBooking);

  expect(queryClient.getQueryState(listKey)?.dataUpdatedAt).toBe(1000);
});

test('a response without activity keeps the known activity', () => {
  const queryClient = createQueryClient();
  const activity = [{ type: 'created', actor: 'traveler', checkInMethod: null, createdAt: booking.createdAt }];
  queryClient.setQueryData(detailKey, { ...booking, activity });

  storeBooking(queryClient, checkedInBooking);

  expect(queryClient.getQueryData(detailKey)).toEqual({ ...checkedInBooking, activity });
});

test('of two lists, the one that was fetched later supplies the booking', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(sessionKey, [checkedInBooking], { updatedAt: 2000 });
  queryClient.setQueryData(listKey, listData, { updatedAt: 1000 });

  expect(indexListedBookings(queryClient).get(booking.id)).toEqual({ booking: checkedInBooking, updatedAt: 2000 });
});
