import { Router } from 'express';

import type { FakeState } from '../state';

export function createAccountRoutes(state: FakeState) {
  return Router().get('/account', (_request, response) => response.json(state.account));
}
