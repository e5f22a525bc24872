import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone } from 'date-fns-tz';
import { Router, type Response } from 'express';

import type { Schemas } from '@/lib/api/types';

import { createPage } from '../pagination';
import { findById } from '../problem';
import type { FakeState } from '../state';

type Booking = Schemas['Booking'];

const HISTORY_MONTH_COUNT = 6;

function filterBookings(bookings: Booking[], month: string, status: Schemas['BookingStatus']) {
  return bookings.filter((booking) => booking.status === status && booking.localDate.startsWith(month));
}

export function sumBookings(
  bookings: Booking[],
  month: string,
  status: Schemas['BookingStatus'],
): Schemas['MoneyTotal'][] {
  const matches = filterBookings(bookings, month, status);
  return [...new Set(matches.map(({ currency }) => currency))].map((currency) => {
    const group = matches.filter((booking) => booking.currency === currency);
    const grossMinor = group.reduce((sum, booking) => sum + booking.totalMinor, 0);
    const feeMinor = group.reduce((sum, booking) => sum + booking.feeMinor, 0);
    return { currency, grossMinor, feeMinor, netMinor: grossMinor - feeMinor, bookingCount: group.length };
  });
}

function sumByOffering(bookings: Booking[], month: string): Schemas['OfferingTotal'][] {
  const bookingsByOfferingId = new Map(bookings.map((booking) => [booking.offeringId, booking]));
  return [...bookingsByOfferingId].flatMap(([offeringId, { offeringTitle: title, thumbnailUrl }]) => {
    const group = bookings.filter((booking) => booking.offeringId === offeringId);
    return sumBookings(group, month, 'completed').map((total) => ({ ...total, offeringId, title, thumbnailUrl }));
  });
}

function addMonths(month: string, monthCount: number): string {
  return format(addCalendarMonths(parseISO(month), monthCount), 'yyyy-MM');
}

function listHistoryMonths(month: string, currentMonth: string): string[] {
  if (month > currentMonth) return listHistoryMonths(month, addMonths(currentMonth, HISTORY_MONTH_COUNT));
  const months = Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) =>
    addMonths(currentMonth, index + 1 - HISTORY_MONTH_COUNT),
  );
  const previousMonth = addMonths(currentMonth, -HISTORY_MONTH_COUNT);
  return month <= previousMonth ? listHistoryMonths(month, previousMonth) : months;
}

/** Has the real file's byte order mark and line ends, and two of its columns. */
function sendCsv(response: Response, bookings: Booking[]) {
  const rows = bookings.map((booking) => `${booking.reference},${booking.travelerFirstName}\r\n`);
  response.type('text/csv').send(`\uFEFFReference,Traveler\r\n${rows.join('')}`);
}

export function createEarningsRoutes(state: FakeState) {
  return Router()
    .get('/earnings', ({ query }, response) => {
      const month = String(query.month);
      const currentMonth = formatInTimeZone(Date.now(), state.account.profile?.timezone ?? 'UTC', 'yyyy-MM');
      response.json({
        month,
        totals: sumBookings(state.bookings, month, 'completed'),
        history: listHistoryMonths(month, currentMonth).map((historyMonth) => ({
          month: historyMonth,
          totals: sumBookings(state.bookings, historyMonth, 'completed'),
        })),
        offerings: sumByOffering(state.bookings, month),
        upcoming: sumBookings(state.bookings, month, 'confirmed'),
        noShows: sumBookings(state.bookings, month, 'no_show'),
      } satisfies Schemas['Earnings']);
    })
    .get('/earnings/export', ({ query }, response) =>
      sendCsv(response, filterBookings(state.bookings, String(query.month), 'completed')),
    )
    .get('/settlements', (request, response) => response.json(createPage(state.settlements, request)))
    .get('/settlements/:id', ({ params }, response) => response.json(findById(state.settlements, params.id)))
    .get('/settlements/:id/export', ({ params }, response) => {
      const { id } = findById(state.settlements, params.id);
      sendCsv(
        response,
        state.bookings.filter((booking) => booking.settlementId === id),
      );
    });
}
