import { ProblemError } from '@test/fakeServer/problem';
import { startFakeServer, type FakeServer } from '@test/fakeServer/server';
import { createFakeServices } from '@test/fakeServices';

import { restoreTokens, useAuthStore } from '@/stores/authStore';
import { useConnectivityStore } from '@/stores/connectivityStore';

import { callApi, setApiUrl } from './client';

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
  setApiUrl(server.url);
  useConnectivityStore.setState({ isOnline: true });
  await restoreTokens(createFakeServices(server.url, JSON.stringify(server.issueTokens())).services.tokenStorage);
});

afterEach(() => server.close());

test('three requests that get 401 together share one refresh', async () => {
  server.accessTokens.clear();

  const accounts = await Promise.all([1, 2, 3].map(() => callApi('get', '/account')));

  expect(accounts).toEqual([server.state.account, server.state.account, server.state.account]);
  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  expect(server.listRequests('GET /account')).toHaveLength(6);
  expect(useAuthStore.getState().status).toBe('signedIn');
});

test.each([
  { fault: 'loseResponse' as const, expectedCode: 'network' },
  { fault: new ProblemError(500, 'internal'), expectedCode: 'internal' },
  { fault: new ProblemError(503, 'unavailable'), expectedCode: 'unavailable' },
])('a refresh that fails with $expectedCode signs nobody out', async ({ fault, expectedCode }) => {
  server.accessTokens.clear();
  server.failNextRequest('POST /auth/refresh', fault);

  await expect(callApi('get', '/account')).rejects.toMatchObject({ code: expectedCode });

  expect(useAuthStore.getState().status).toBe('signedIn');
  await expect(callApi('get', '/account')).resolves.toEqual(server.state.account);
});

test('a refused refresh token signs the partner out', async () => {
  server.accessTokens.clear();
  server.refreshTokens.clear();

  await expect(callApi('get', '/account')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(useAuthStore.getState()).toEqual({ status: 'signedOut', reason: 'expired' });
});

test('a timeout counts as offline and signs nobody out', async () => {
  server.failNextRequest('GET /account', 'hang');

  await expect(callApi('get', '/account', { timeout: 50 })).rejects.toMatchObject({ code: 'network' });

  expect(useConnectivityStore.getState().isOnline).toBe(false);
  expect(useAuthStore.getState().status).toBe('signedIn');
});
