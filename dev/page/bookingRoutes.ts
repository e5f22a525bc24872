import { Router } from 'express';
import { toDataURL } from 'qrcode';
import type { Schemas } from '@/lib/api/types';
import type { Platform } from '../api/platform';
import { type Html, html } from './html';
import { formatAmount, formatInstant, renderAction, renderList, renderPage, renderStatus } from './layout';

const PAGE_SIZE = 200;
const LISTED_BOOKING_COUNT = 50;

// The consumer API has no list of bookings, but its notifications, which stay unacknowledged here, name them all.
async function listRecentBookings({ consumer }: Platform): Promise<Schemas['ConsumerBooking'][]> {
  const bookingIds: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await consumer.get('/consumer/notifications', { query: { cursor, limit: PAGE_SIZE } });
    bookingIds.push(...page.items.map((notification) => notification.bookingId));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  const recentIds = [...new Set(bookingIds.reverse())].slice(0, LISTED_BOOKING_COUNT);
  return Promise.all(recentIds.map((id) => consumer.get('/consumer/bookings/{id}', { path: { id } })));
}

function renderBookingRow(booking: Schemas['ConsumerBooking']): Html {
  return html`<a class="row" href="/bookings/${booking.id}">
    <span><b>${booking.participantNames.join(', ')}</b><br /><small>${formatInstant(booking.startsAt)}</small></span>
    ${renderStatus(booking.status)}
  </a>`;
}

async function renderTicket(booking: Schemas['ConsumerBooking']): Promise<Html> {
  const isCancellable = ['pending', 'confirmed'].includes(booking.status) && !booking.checkedInAt;
  return html`<section class="card stack ticket" data-live>
    <p>${renderStatus(booking.status)}</p>
    <img src="${await toDataURL(booking.qrToken, { width: 240, margin: 2 })}" alt="QR code of the ticket" />
    <code data-testid="ticket-code">${booking.qrToken.replace(/.{4}(?=.)/g, '$&-')}</code>
    <p><b>${booking.participantNames.join(', ')}</b></p>
    <p class="muted">
      ${formatInstant(booking.startsAt)} · ${formatAmount(booking.totalMinor, booking.currency)} · ${booking.reference}
    </p>
    ${booking.checkedInAt && html`<p>Checked in ${formatInstant(booking.checkedInAt)}</p>`}
    ${booking.declineReason && html`<p>Declined: ${booking.declineReason}</p>`}
    ${isCancellable && renderAction(`/bookings/${booking.id}/cancel`, 'Cancel booking')}
  </section>`;
}

function renderChat(threadId: string, newestFirst: Schemas['Message'][]): Html {
  const bubbles = newestFirst.map(({ senderRole, text, sentAt, readAt }) => {
    const caption = `${formatInstant(sentAt)} · ${readAt ? 'Read' : 'Unread'}`;
    return html`<div class="message ${senderRole}">
      <p>${text}</p>
      <small>${caption}</small>
    </div>`;
  });
  return html`<section class="card stack">
    <div class="row">
      <h2>Chat with the partner</h2>
      ${renderAction(`/threads/${threadId}/read`, 'Mark read')}
    </div>
    <div class="messages" data-live>${bubbles.length > 0 ? bubbles : html`<p class="muted">No messages yet.</p>`}</div>
    <form class="row" method="post" action="/threads/${threadId}/messages">
      <input name="text" aria-label="Message" placeholder="Message" required autocomplete="off" />
      <button>Send</button>
    </form>
  </section>`;
}

export function createBookingRoutes(platform: Platform): Router {
  const router = Router();
  const { consumer } = platform;

  router.get('/bookings', async (_request, response) => {
    const rows = (await listRecentBookings(platform)).map(renderBookingRow);
    response.send(renderPage('/bookings', 'Recently changed tickets', renderList(rows, 'Book a session first.')));
  });

  router.get('/bookings/:id', async ({ params: path }, response) => {
    const booking = await consumer.get('/consumer/bookings/{id}', { path });
    const options = { path: { id: booking.threadId }, query: { limit: PAGE_SIZE } };
    const { items } = await consumer.get('/consumer/threads/{id}/messages', options);
    const content = html`<div class="columns">
      ${await renderTicket(booking)}${renderChat(booking.threadId, items)}
    </div>`;
    response.send(renderPage('/bookings', `${booking.travelerFirstName}’s ticket`, content));
  });

  router.post('/bookings/:id/cancel', async ({ params: path }, _response, next) => {
    await consumer.post('/consumer/bookings/{id}/cancel', { path });
    next();
  });

  router.post('/threads/:id/messages', async ({ params, body }, _response, next) => {
    await platform.sendTravelerMessage(params.id, body.text);
    next();
  });

  router.post('/threads/:id/read', async ({ params: path }, _response, next) => {
    await consumer.post('/consumer/threads/{id}/read', { path });
    next();
  });

  return router;
}
