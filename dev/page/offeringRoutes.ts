import { Router } from 'express';
import type { Schemas } from '@/lib/api/types';
import type { Platform } from '../api/platform';
import { type Html, html } from './html';
import { formatAmount, formatInstant, renderPage } from './layout';

const PAGE_SIZE = 200;

function renderOfferingCard(apiUrl: string, offering: Schemas['ConsumerOffering']): Html {
  return html`<a class="card offering" href="/offerings/${offering.id}">
    <img src="${apiUrl}${offering.photos[0]}" alt="" />
    <h2>${offering.title}</h2>
    <p class="muted">${offering.meetingPoint?.label}</p>
    <p><b class="price">${formatAmount(offering.priceMinor, offering.currency)}</b> per person</p>
  </a>`;
}

function renderBookingForm(offering: Schemas['ConsumerOffering'], sessions: Schemas['ConsumerSession'][]): Html {
  if (sessions.length === 0) return html`<p class="card muted">No session is on sale. Add sessions in the app.</p>`;
  const options = sessions.map(({ id, startsAt, capacity, bookedCount }) => {
    const label = `${formatInstant(startsAt, offering.timezone)} · ${capacity - bookedCount} of ${capacity} free`;
    return html`<option value="${id}">${label}</option>`;
  });
  return html`<form class="card stack" method="post">
    <label for="session">Session</label>
    <select id="session" name="sessionId">
      ${options}
    </select>
    <label for="names">Guests’ names</label>
    <input id="names" name="names" required placeholder="Hannah, Tom" />
    <p class="muted">
      ${offering.minGroup} to ${offering.maxGroup} names with commas between them, the traveler first.
      ${formatAmount(offering.priceMinor, offering.currency)} per person.
    </p>
    <button>Book</button>
  </form>`;
}

export function createOfferingRoutes(platform: Platform): Router {
  const router = Router();
  const query = { limit: PAGE_SIZE };

  router.get('/', async (_request, response) => {
    const { items } = await platform.consumer.get('/consumer/offerings', { query });
    const cards = items.map((offering) => renderOfferingCard(platform.apiUrl, offering));
    const content = cards.length > 0 ? cards : html`<p class="card muted">Publish an offering in the app first.</p>`;
    response.send(renderPage('/', 'Book as a traveler', html`<div class="grid" data-live>${content}</div>`));
  });

  router.get('/offerings/:id', async ({ params: path }, response) => {
    const offering = await platform.consumer.get('/consumer/offerings/{id}', { path });
    const { items } = await platform.consumer.get('/consumer/offerings/{id}/sessions', { path, query });
    const card = renderOfferingCard(platform.apiUrl, offering);
    response.send(
      renderPage('/', 'Book', html`<div class="columns">${card}${renderBookingForm(offering, items)}</div>`),
    );
  });

  router.post('/offerings/:id', async ({ params, body }, response) => {
    const participantNames = String(body.names)
      .split(',')
      .map((name) => name.trim())
      .filter(Boolean);
    const booking = await platform.createBooking({ id: body.sessionId, offeringId: params.id }, { participantNames });
    response.redirect(303, `/bookings/${booking.id}`);
  });

  return router;
}
