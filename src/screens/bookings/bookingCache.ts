import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/types';
import { listPagedItems } from '@/lib/query/cachedItems';

type Booking = Schemas['Booking'];

interface CacheLocation<Data = unknown> {
  queryKey: QueryKey;
  listBookings(data: Data): Booking[];
  replaceBooking(data: Data, booking: Booking): Data;
}

interface CachedBooking {
  booking: Booking;
  updatedAt: number;
}

function replaceItem(bookings: Booking[], booking: Booking): Booking[] {
  return bookings.map((item) => (item.id === booking.id ? booking : item));
}

const pagedLists: CacheLocation<InfiniteData<Schemas['BookingPage']>> = {
  queryKey: ['bookings', 'list'],
  listBookings: listPagedItems,
  replaceBooking: (data, booking) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: replaceItem(page.items, booking) })),
  }),
};

const sessionLists: CacheLocation<Booking[]> = {
  queryKey: ['bookings', 'session'],
  listBookings: (bookings) => bookings,
  replaceBooking: replaceItem,
};

const homeRequests: CacheLocation<Schemas['Home']> = {
  queryKey: ['home'],
  listBookings: (home) => home.pendingBookings,
  replaceBooking: (home, booking) => {
    const pendingBookings = replaceItem(home.pendingBookings, booking).filter(({ status }) => status === 'pending');
    const answeredCount = home.pendingBookings.length - pendingBookings.length;
    return { ...home, pendingBookings, pendingBookingCount: home.pendingBookingCount - answeredCount };
  },
};

const LIST_LOCATIONS: CacheLocation[] = [pagedLists, sessionLists, homeRequests];

function findListQueries(queryClient: QueryClient): { query: Query; location: CacheLocation }[] {
  return LIST_LOCATIONS.flatMap((location) =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: location.queryKey, predicate: (query) => query.state.data !== undefined })
      .map((query) => ({ query, location })),
  );
}

/** The newest copy of each booking that a cached list or Home holds, by id. */
export function indexListedBookings(queryClient: QueryClient): Map<string, CachedBooking> {
  const copies = findListQueries(queryClient)
    .sort((first, second) => first.query.state.dataUpdatedAt - second.query.state.dataUpdatedAt)
    .flatMap(({ query: { state }, location }) =>
      location.listBookings(state.data).map((booking) => ({ booking, updatedAt: state.dataUpdatedAt })),
    );
  return new Map(copies.map((copy) => [copy.booking.id, copy]));
}

export function listCachedBookings(queryClient: QueryClient): Booking[] {
  return [...indexListedBookings(queryClient).values()].map(({ booking }) => booking);
}

/** Replaces booking in every cached list that holds it. */
export function updateBookingInLists(queryClient: QueryClient, booking: Booking): void {
  for (const { query, location } of findListQueries(queryClient)) {
    const { data } = query.state;
    // setQueryData would also mark the list's other bookings as fresh.
    if (location.listBookings(data).some(({ id }) => id === booking.id)) {
      query.setState({ data: location.replaceBooking(data, booking) });
    }
  }
}

/** Writes a response's booking into the cache, so that the change shows before any refetch returns. */
export function storeBooking(queryClient: QueryClient, booking: Booking): void {
  // A check-in response has no activity.
  queryClient.setQueryData<Booking>(['bookings', 'detail', booking.id], (previous) => ({ ...previous, ...booking }));
  updateBookingInLists(queryClient, booking);
}
