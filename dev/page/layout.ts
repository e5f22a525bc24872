import { formatInTimeZone } from 'date-fns-tz';
import currencies from '@/constants/currencies.gen.json';
import { type Html, html } from './html';

const SECTIONS = { '/': 'Book', '/bookings': 'Tickets', '/back-office': 'Back office', '/mail': 'Mail' };
const MACHINE_TIMEZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function renderPage(section: keyof typeof SECTIONS, title: string, content: Html): string {
  const links = Object.entries(SECTIONS).map(
    ([path, label]) => html`<a href="${path}" aria-current="${path === section ? 'page' : 'false'}">${label}</a>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Daymark dev</title>
        <link rel="stylesheet" href="/style.css" />
        <script src="/refresh.js" defer></script>
      </head>
      <body>
        <header>
          <strong>Daymark <span>dev</span></strong>
          <nav>${links}</nav>
          ${renderAction('/jobs', 'Run jobs')}
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}

export function renderAction(path: string, label: string): Html {
  return html`<form method="post" action="${path}"><button class="secondary">${label}</button></form>`;
}

export function renderStatus(status: string): Html {
  return html`<span class="status ${status}">${status.replaceAll('_', ' ')}</span>`;
}

export function renderList(items: Html[], emptyText: string): Html {
  if (items.length === 0) return html`<p class="card muted">${emptyText}</p>`;
  return html`<div class="card list">${items}</div>`;
}

export function formatInstant(instant: string, timezone = MACHINE_TIMEZONE): string {
  return formatInTimeZone(instant, timezone, 'EEE d MMM, HH:mm zzz');
}

export function formatAmount(amountMinor: number, currency: string): string {
  const exponent = currencies.find(({ code }) => code === currency)?.exponent ?? 0;
  const digits = { minimumFractionDigits: exponent, maximumFractionDigits: exponent };
  return (amountMinor / 10 ** exponent).toLocaleString('en', { style: 'currency', currency, ...digits });
}
