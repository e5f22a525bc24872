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
    .post('/auth/signup', ({ body }, response) => {
      const email = body.email.trim().toLowerCase();
      if (email === state.account.email)
        throw new ProblemError(409, 'email_taken', [{ field: 'email', code: 'taken' }]);
      state.account = { ...state.account, email, profile: null };
      state.password = body.password;
      response.status(201).json(tokens.issueTokens());
    })
    .post('/auth/forgot', (_request, response) => response.status(202).end())
    .post('/auth/logout', ({ body }, response) => {
      tokens.refreshTokens.delete(body.refreshToken);
      response.sendStatus(204);
    })
    .post('/auth/refresh', ({ body }, response) => {
      if (!tokens.refreshTokens.has(body.refreshToken)) throw new ProblemError(401, 'unauthorized');
      response.json(tokens.issueTokens());
    });
}
