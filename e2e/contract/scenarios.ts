import { CATALOG, PROFILE } from '../../dev/seed/catalog';

/**
 * A request (`POST /bookings/{pendingBooking}/accept`) or a socket event (`EMIT thread:join`), its expected outcome,
 * and its body. The outcome is an HTTP status, or an acknowledgement's `ok` or error code. A `{name}` in the request
 * or the body is a variable of `createRecords`, or `{refreshToken}`.
 */
export type Step = [request: string, expectedOutcome: number | string, body?: object];

/** A step with this body uploads a JPEG with the id `{newId}`. */
export const PHOTO_UPLOAD = {};

const credentials = { email: '{email}', password: '{password}' };
const offeringInput = { ...CATALOG.ridge.input, bookingCutoffMin: 0, instantConfirmation: false };
const schedule = { startDate: '{laterDate}', startTimes: ['10:00', '15:00'], capacity: 5 };
const change = { offeringIds: ['{offering}'], from: '{futureDate}', to: '{futureDate}' };
const message = { threadId: '{thread}', id: '{newId}', text: 'Boots are best.' };

/** Each scenario starts from the same records. */
export const SCENARIOS: Record<string, Step[]> = {
  'sign-in and tokens': [
    ['GET /healthz', 204],
    ['POST /auth/login', 200, credentials],
    ['POST /auth/login', 401, { ...credentials, password: 'another password' }],
    ['POST /auth/signup', 409, credentials],
    ['POST /auth/forgot', 202, { email: '{email}' }],
    ['POST /auth/refresh', 200, { refreshToken: '{refreshToken}' }],
    ['POST /auth/logout', 204, { refreshToken: '{refreshToken}' }],
    ['POST /auth/refresh', 401, { refreshToken: '{refreshToken}' }],
    ['POST /auth/signup', 201, { ...credentials, email: 'other@example.test' }],
  ],
  'account settings': [
    ['GET /account', 200],
    ['PUT /profile', 200, { ...PROFILE, businessName: 'Picos Walks' }],
    ['GET /notification-settings', 200],
    ['PATCH /notification-settings', 200, { messages: false }],
    ['POST /account/password', 422, { currentPassword: 'another password', newPassword: 'the new password' }],
    ['POST /account/password', 204, { currentPassword: '{password}', newPassword: 'the new password' }],
  ],
  'account deletion': [
    ['GET /account/export', 200],
    ['GET /account/deletion', 200],
    ['POST /account/deletion', 409],
    ['DELETE /account/deletion', 204],
    ['POST /bookings/{confirmedBooking}/cancel', 200, {}],
    ['POST /bookings/{imminentBooking}/cancel', 200, {}],
    ['POST /account/deletion', 202],
    ['GET /account', 401],
  ],
  'offering status': [
    ['GET /offerings?status=published', 200],
    ['GET /offerings/{offering}', 200],
    ['GET /offerings/{newId}', 404],
    ['POST /offerings/{draft}/publish', 422],
    ['POST /offerings/{draft}/pause', 409],
    ['POST /offerings/{offering}/archive', 409],
    ['DELETE /offerings/{offering}', 409],
    ['POST /offerings/{offering}/pause', 200],
    ['POST /offerings/{offering}/resume', 200],
    ['POST /offerings/{offering}/duplicate', 200],
    ['DELETE /offerings/{draft}', 204],
  ],
  'offering edits': [
    ['PUT /offerings/{newId}', 404, { ...offeringInput, version: 1 }],
    ['PUT /offerings/{newId}', 200, offeringInput],
    ['PUT /offerings/{newId}', 200, offeringInput],
    ['PUT /offerings/{newId}', 409, { ...offeringInput, title: 'Another title' }],
    ['PUT /offerings/{newId}', 422, { ...offeringInput, version: 1, title: '\0' }],
    ['PUT /offerings/{newId}', 200, { ...offeringInput, version: 1, title: 'Another title' }],
    ['DELETE /offerings/{offering}/photos/{photo}', 422],
    ['POST /offerings/{offering}/photos', 200, PHOTO_UPLOAD],
    ['POST /offerings/{offering}/photos', 200, PHOTO_UPLOAD],
    ['PUT /offerings/{offering}/photo-order', 200, { photoIds: ['{newId}'] }],
    ['DELETE /offerings/{offering}/photos/{photo}', 204],
    ['DELETE /offerings/{offering}/photos/{photo}', 404],
  ],
  sessions: [
    ['GET /sessions?from={futureDate}&to={futureDate}', 200],
    ['GET /sessions/{futureSession}', 200],
    ['GET /offerings/{offering}/sessions?descending=true&limit=2', 200],
    ['POST /offerings/{offering}/sessions/preview', 200, schedule],
    ['POST /offerings/{offering}/sessions', 422, { ...schedule, startDate: '{pastDate}' }],
    ['POST /offerings/{offering}/sessions', 200, schedule],
    ['POST /offerings/{offering}/sessions/preview', 200, schedule],
    ['PATCH /sessions/{futureSession}', 422, { capacity: 1 }],
    ['PATCH /sessions/{futureSession}', 200, { capacity: 4 }],
    ['PATCH /sessions/{futureSession}', 200, { salesStopped: true }],
    ['DELETE /sessions/{futureSession}', 409],
    ['POST /sessions/{futureSession}/cancel', 200, {}],
    ['PATCH /sessions/{futureSession}', 409, { capacity: 9 }],
    ['DELETE /sessions/{emptySession}', 204],
  ],
  calendar: [
    ['GET /calendar?month={pastMonth}', 200],
    ['POST /session-changes/preview', 200, { ...change, action: 'set_capacity', capacity: 1 }],
    ['POST /session-changes', 422, { ...change, action: 'set_capacity', capacity: 1 }],
    ['POST /session-changes', 200, { ...change, action: 'stop_sales' }],
    ['POST /session-changes', 200, { ...change, action: 'cancel' }],
    ['GET /calendar-feed', 200],
    ['POST /calendar-feed', 200],
    ['DELETE /calendar-feed', 204],
  ],
  bookings: [
    ['GET /home', 200],
    ['GET /bookings?tab=pending', 200],
    ['GET /bookings?q=elo', 200],
    ['GET /bookings/{pendingBooking}', 200],
    ['POST /bookings/{pendingBooking}/complete', 409],
    ['POST /bookings/{pendingBooking}/accept', 200],
    ['POST /bookings/{pendingBooking}/accept', 200],
    ['POST /bookings/{pendingBooking}/decline', 409, { reason: 'No guide' }],
    ['PATCH /bookings/{pendingBooking}', 200, { note: 'Bring the cake.' }],
    ['POST /bookings/{confirmedBooking}/cancel', 200, {}],
    ['POST /bookings/{noShowBooking}/complete', 200],
  ],
  'a decline': [['POST /bookings/{pendingBooking}/decline', 200, { reason: 'No guide' }]],
  'check-in': [
    ['POST /checkin', 200, { qrToken: 'not a ticket' }],
    ['POST /bookings/{pendingBooking}/check-in', 200, {}],
    ['POST /bookings/{confirmedBooking}/check-in', 200, {}],
    ['POST /checkin', 200, { qrToken: '{qrToken}', attemptId: 'first' }],
    ['POST /checkin', 200, { qrToken: '{qrToken}', attemptId: 'first' }],
    ['POST /checkin', 200, { qrToken: '{qrToken}', attemptId: 'second' }],
    ['PATCH /bookings/{imminentBooking}', 200, { arrivedCount: 1 }],
    ['POST /bookings/{imminentBooking}/undo-check-in', 200],
    ['POST /bookings/{pendingBooking}/undo-check-in', 200],
    ['POST /sessions/{futureSession}/accept-bookings', 200, { bookingIds: ['{pendingBooking}', '{confirmedBooking}'] }],
    ['POST /sessions/{pastSession}/complete-bookings', 200, { bookingIds: ['{noShowBooking}'] }],
  ],
  chat: [
    ['GET /threads?hasMessages=true&unread=true', 200],
    ['EMIT thread:join', 'ok', { threadId: '{thread}' }],
    ['EMIT thread:join', 'not_found', { threadId: '{newId}' }],
    ['EMIT message:read', 'ok', { threadId: '{thread}', messageId: '{message}' }],
    ['EMIT message:send', 'ok', message],
    ['EMIT message:send', 'ok', message],
    ['EMIT message:send', 'id_conflict', { ...message, text: 'Another text' }],
    ['EMIT message:send', 'thread_closed', { ...message, threadId: '{closedThread}' }],
    ['GET /threads/{thread}', 200],
    ['GET /threads/{thread}/messages', 200],
  ],
  'broadcast and saved replies': [
    ['POST /sessions/{futureSession}/messages', 200, { id: '{newId}', text: 'We leave at ten.' }],
    ['PUT /saved-replies/{newId}', 200, { title: ' Boots ', text: 'Boots are best.' }],
    ['GET /saved-replies', 200],
    ['DELETE /saved-replies/{newId}', 204],
  ],
  earnings: [
    ['GET /earnings?month={pastMonth}', 200],
    ['GET /earnings/export?month={pastMonth}', 200],
    ['GET /settlements', 200],
    ['GET /settlements/{settlement}', 200],
    ['GET /settlements/{settlement}/export', 200],
    ['GET /settlements/{newId}', 404],
  ],
};
