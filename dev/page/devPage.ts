// Plays the traveler and the back office, and shows the mail sink. Pages are rendered here, so that
// the API keys never reach a browser.
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import express, { type ErrorRequestHandler, type RequestHandler } from 'express';
import { ApiError } from '../api/client';
import type { Platform } from '../api/platform';
import type { MailSink } from '../backend/mailSink';
import { LOOPBACK_ADDRESS } from '../backend/settings';
import { createBackOfficeRoutes } from './backOfficeRoutes';
import { createBookingRoutes } from './bookingRoutes';
import { html } from './html';
import { renderPage } from './layout';
import { createMailRoutes } from './mailRoutes';
import { createOfferingRoutes } from './offeringRoutes';

// The page has no login, so another site that is open in the developer's browser must not reach it.
const requireSameOrigin: RequestHandler = (request, response, next) => {
  const { origin, host } = request.headers;
  const isLoopbackHost = [LOOPBACK_ADDRESS, 'localhost'].includes(request.hostname);
  if (isLoopbackHost && (!origin || origin === `http://${host}`)) next();
  else response.sendStatus(403);
};

// Express recognizes an error handler by its four parameters.
const renderError: ErrorRequestHandler = (error: Error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const content = html`<div class="card stack">
    <pre role="alert">${error.message}</pre>
    <p class="muted">Your browser’s Back button returns to the form.</p>
  </div>`;
  response.status(error instanceof ApiError ? error.status : 500).send(renderPage('/', 'That did not work', content));
};

export function createDevPage(platform: Platform, mailSink: MailSink): Server {
  const app = express();
  app.use(requireSameOrigin, express.static(path.join(__dirname, 'public')), express.urlencoded());
  app.use(createOfferingRoutes(platform), createBookingRoutes(platform));
  app.use(createBackOfficeRoutes(platform), createMailRoutes(mailSink));
  // A POST handler that calls next() returns to the page of its form.
  app.post('/*action', (request, response) => response.redirect(303, request.get('Referer') ?? '/'));
  app.use(renderError);
  return createServer(app);
}
