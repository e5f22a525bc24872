import { t } from 'i18next';

import { lightColors } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { appendTimezone, formatLocalDate, formatTime, formatTimeRange, getLocalDate } from '@/lib/dateTime';
import { formatNumber } from '@/lib/locale';

import { countAttendance, getGuestSection, sortByName } from './guestList';

type Booking = Schemas['Booking'];

const STYLES = `
  @page { margin: 16mm; }
  body { margin: 0; font: 11pt/1.35 -apple-system, Roboto, sans-serif; color: ${lightColors.textPrimary}; overflow-wrap: anywhere; }
  header { padding-bottom: 10pt; border-bottom: 3pt solid ${lightColors.brand}; }
  h1 { margin: 2pt 0 4pt; font-size: 20pt; line-height: 1.2; }
  p { margin: 2pt 0; }
  table { width: 100%; margin-top: 8pt; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 7pt 8pt 7pt 0; border-bottom: 0.5pt solid ${lightColors.inputBorder}; text-align: left; vertical-align: top; }
  th, .overline { font-size: 8pt; font-weight: 700; letter-spacing: 0.5pt; text-transform: uppercase; color: ${lightColors.textSecondary}; }
  .narrow { width: 1%; padding-right: 16pt; white-space: nowrap; }
  .guest { min-width: 110pt; }
  .number { text-align: right; }
  .checkbox { width: 13pt; height: 13pt; border: 1pt solid; border-radius: 3pt; line-height: 13pt; text-align: center; }
  .detail, footer { font-size: 9pt; color: ${lightColors.textSecondary}; }
  footer { margin-top: 12pt; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function describeStatus({ status, checkedInAt, arrivedCount, participants, timezone }: Booking): string {
  if (!checkedInAt) return t(`bookings.status.${status}`);
  const time = formatTime(checkedInAt, timezone);
  return arrivedCount === participants
    ? t('guests.checkIn.time', { time })
    : `${t('guests.partialArrival', { arrived: arrivedCount, count: participants })} · ${time}`;
}

function renderRow(booking: Booking): string {
  const names = booking.participantNames.join(', ');
  const details = [
    names !== booking.travelerFirstName && names,
    booking.note && t('guests.note', { note: booking.note }),
  ]
    .filter((text): text is string => !!text)
    .map((text) => `<div class="detail">${escapeHtml(text)}</div>`);
  return `<tr>
    <td class="narrow"><div class="checkbox">${booking.checkedInAt ? '✓' : ''}</div></td>
    <td><b>${escapeHtml(booking.travelerFirstName)}</b>${details.join('')}</td>
    <td class="narrow number">${formatNumber(booking.participants)}</td>
    <td class="narrow">${escapeHtml(booking.reference)}</td>
    <td class="narrow">${escapeHtml(describeStatus(booking))}</td>
  </tr>`;
}

/** A page for paper and PDF: every booking that holds seats, by name, with a box to tick. */
export function renderGuestListHtml(session: Schemas['Session'], bookings: Booking[], now: number): string {
  const { startsAt, endsAt, timezone } = session;
  const rows = sortByName(bookings.filter((booking) => getGuestSection(booking) !== 'cancelled'));
  const { arrivedGuestCount, expectedGuestCount } = countAttendance(bookings);
  const day = formatLocalDate(session.localDate, 'weekdayDayMonthYear');
  const schedule = appendTimezone(`${day}, ${formatTimeRange(startsAt, endsAt, timezone)}`, startsAt, timezone);
  const totals = [
    t('common.bookingCount', { count: rows.length }),
    t('scan.checkedIn.attendance', { arrived: arrivedGuestCount, count: expectedGuestCount }),
  ];
  const printTime = `${formatLocalDate(getLocalDate(now, timezone), 'dayMonthYear')}, ${formatTime(now, timezone)}`;

  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(session.offeringTitle)}</title>
  <style>${STYLES}</style>
</head>
<body>
  <header>
    <div class="overline">${t('guests.title')}</div>
    <h1>${escapeHtml(session.offeringTitle)}</h1>
    <p><b>${escapeHtml(schedule)}</b></p>
    <p>${escapeHtml(rows[0]?.meetingPointLabel ?? '')}</p>
    <p>${totals.join(' · ')}</p>
  </header>
  <table>
    <thead><tr>
      <th></th>
      <th class="guest">${t('guests.document.guest')}</th>
      <th class="narrow number">${t('guests.document.guestCount')}</th>
      <th class="narrow">${t('guests.document.reference')}</th>
      <th class="narrow">${t('guests.document.status')}</th>
    </tr></thead>
    <tbody>${rows.map(renderRow).join('')}</tbody>
  </table>
  <footer>${t('guests.document.footer', { time: printTime })}</footer>
</body>
</html>`;
}
