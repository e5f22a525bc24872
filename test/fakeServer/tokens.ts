import { randomUUID } from 'node:crypto';

import type { FakeState } from './state';

export function createTokenIssuer(state: FakeState) {
  const accessTokens = new Set<string>();
  const refreshTokens = new Set<string>();
  const createToken = (validTokens: Set<string>) => {
    const claims = Buffer.from(JSON.stringify({ sub: state.account.id, jti: randomUUID() })).toString('base64url');
    const token = `header.${claims}.signature`;
    validTokens.add(token);
    return token;
  };
  return {
    /** Clearing a set expires or revokes its tokens. */
    accessTokens,
    refreshTokens,
    issueTokens: () => ({ accessToken: createToken(accessTokens), refreshToken: createToken(refreshTokens) }),
  };
}

export type TokenIssuer = ReturnType<typeof createTokenIssuer>;
