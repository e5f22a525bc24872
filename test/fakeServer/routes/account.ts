import { Router } from 'express';

import { createAccountFixture, getInstantFromNow } from '../../fixtures';
import { ProblemError } from '../problem';
import type { FakeState } from '../state';
import type { TokenIssuer } from '../tokens';

const ERASURE_DELAY_HOURS = 30 * 24;

export function createAccountRoutes(state: FakeState, tokens: TokenIssuer) {
  const listBlockers = () =>
    state.bookings.filter(({ status, endsAt }) => status === 'confirmed' && Date.parse(endsAt) > Date.now());

  return Router()
    .get('/account', (_request, response) => response.json(state.account))
    .put('/profile', ({ body: { phoneRegion: _phoneRegion, ...input } }, response) => {
      const phoneFields = { phone: input.phone.replaceAll(' ', ''), formattedPhone: input.phone };
      state.account.profile = { ...createAccountFixture().profile, ...input, ...phoneFields };
      response.json(state.account.profile);
    })
    .post('/account/password', ({ body }, response) => {
      if (body.currentPassword !== state.password) {
        throw new ProblemError(422, 'validation_failed', [{ field: 'currentPassword', code: 'incorrect' }]);
      }
      state.password = body.newPassword;
      response.sendStatus(204);
    })
    .get('/notification-settings', (_request, response) => response.json(state.notificationSettings))
    .patch('/notification-settings', ({ body }, response) =>
      response.json(Object.assign(state.notificationSettings, body)),
    )
    .get('/account/export', (_request, response) => response.json({ account: state.account }))
    .get('/account/deletion', (_request, response) => {
      const bookings = listBlockers();
      response.json({ bookingCount: bookings.length, bookings: bookings.slice(0, 30) });
    })
    .post('/account/deletion', (_request, response) => {
      if (listBlockers().length > 0) throw new ProblemError(409, 'deletion_blocked');
      state.account.erasureAt ??= getInstantFromNow(ERASURE_DELAY_HOURS);
      tokens.accessTokens.clear();
      tokens.refreshTokens.clear();
      response.status(202).end();
    })
    .delete('/account/deletion', (_request, response) => {
      const { erasureAt } = state.account;
      if (erasureAt && Date.parse(erasureAt) <= Date.now()) throw new ProblemError(409, 'deadline_passed');
      state.account.erasureAt = null;
      response.sendStatus(204);
    });
}
