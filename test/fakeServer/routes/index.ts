import { Router } from 'express';

import { ProblemError } from '../problem';
import type { FakeState } from '../state';
import type { TokenIssuer } from '../tokens';
import { createAccountRoutes } from './account';
import { createAuthRoutes } from './auth';
import { createBookingRoutes } from './bookings';
import { createCalendarRoutes } from './calendar';
import { createChatRoutes } from './chats';
import { createCheckInRoutes } from './checkIn';
import { createEarningsRoutes } from './earnings';
import { createHomeRoutes } from './home';
import { createOfferingEditRoutes } from './offeringEdits';
import { createOfferingRoutes } from './offerings';
import { createSessionRoutes } from './sessions';

export function createRoutes(state: FakeState, tokens: TokenIssuer) {
  return Router()
    .get('/healthz', (_request, response) => response.sendStatus(204))
    .use(createAuthRoutes(state, tokens))
    .use((request, _response, next) => {
      const accessToken = request.headers.authorization?.replace('Bearer ', '') ?? '';
      next(tokens.accessTokens.has(accessToken) ? undefined : new ProblemError(401, 'unauthorized'));
    })
    .use(createAccountRoutes(state, tokens))
    .use(createBookingRoutes(state))
    .use(createCheckInRoutes(state))
    .use(createChatRoutes(state))
    .use(createOfferingEditRoutes(state))
    .use(createOfferingRoutes(state))
    .use(createSessionRoutes(state))
    .use(createCalendarRoutes(state))
    .use(createEarningsRoutes(state))
    .use(createHomeRoutes(state));
}
