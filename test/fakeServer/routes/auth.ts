import { Router } from 'express';

import { ProblemError } from '../problem';
import type { FakeState } from '../state';
import type { TokenIssuer } from '../tokens';

export function createAuthRoutes(state: FakeState, tokens: TokenIssuer) {
  return Router()
    .post('/auth/login', ({ body }, response) => {
      const isValid = body.email.trim().toLowerCase() === state.account.email && body.password === state.password;
      if (!isValid) throw new ProblemError(401, 'invalid_credentials');
      response.json(tokens.issueTokens());
    })
    .post('/auth/refresh', ({ body }, response) => {
      if (!tokens.refreshTokens.has(body.refreshToken)) throw new ProblemError(401, 'unauthorized');
      response.json(tokens.issueTokens());
    });
}
