import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { Router } from 'express';
import type { Schemas } from '@/lib/api/types';
import type { Platform } from '../api/platform';
import { type Html, html } from './html';
import { formatAmount, renderList, renderPage, renderStatus } from './layout';

const NEXT_STATUSES: Record<Schemas['SettlementStatus'], Schemas['SettlementStatus'][]> = {
  scheduled: ['processing'],
  processing: ['paid', 'failed'],
  failed: ['processing'],
  paid: [],
};

function renderStatusForm(id: string, status: Schemas['SettlementStatus']): Html {
  return html`<form class="row" method="post" action="/settlements/${id}">
    ${status === 'failed' && html`<input name="failureReason" aria-label="Reason" placeholder="Reason" required />`}
    <button class="secondary" name="status" value="${status}">Mark ${status}</button>
  </form>`;
}

function renderSettlementRow(settlement: Schemas['Settlement']): Html {
  const { id, status, periodStart, periodEnd, bookingCount, failureReason } = settlement;
  const details = [`${periodStart} to ${periodEnd}`, `bookings: ${bookingCount}`, failureReason].filter(Boolean);
  return html`<div class="row">
    <span>
      <b>${formatAmount(settlement.netMinor, settlement.currency)}</b> ${renderStatus(status)}<br />
      <small>${details.join(' · ')}</small>
    </span>
    ${NEXT_STATUSES[status].map((nextStatus) => renderStatusForm(id, nextStatus))}
  </div>`;
}

function renderRunForm(now: Date): Html {
  return html`<form class="card stack" method="post" action="/settlement-runs">
    <h2>Settlement run</h2>
    <label
      >From <input type="date" name="periodStart" value="${format(subDays(now, 6), 'yyyy-MM-dd')}" required
    /></label>
    <label>To <input type="date" name="periodEnd" value="${format(now, 'yyyy-MM-dd')}" required /></label>
    <p class="muted">Settles every partner’s completed, unsettled bookings up to the last date.</p>
    <button>Run settlement</button>
  </form>`;
}

export function createBackOfficeRoutes(platform: Platform): Router {
  const router = Router();

  router.get('/back-office', async (_request, response) => {
    const { items } = await platform.backOffice.get('/back-office/settlements', {
      query: { includeBookingIds: false },
    });
    const list = renderList(items.map(renderSettlementRow), 'No settlements yet.');
    const content = html`<div class="columns">${renderRunForm(platform.getTime())}${list}</div>`;
    response.send(renderPage('/back-office', 'Back office', content));
  });

  router.post('/settlement-runs', async ({ body }, _response, next) => {
    await platform.runSettlement(body.periodStart, body.periodEnd);
    next();
  });

  router.post('/settlements/:id', async ({ params, body }, _response, next) => {
    await platform.updateSettlement(params.id, body);
    next();
  });

  router.post('/jobs', async (_request, _response, next) => {
    await platform.runJobs();
    next();
  });

  return router;
}
