import { once } from 'node:events';
import { createServer, STATUS_CODES } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type NextFunction, type Request, type Response } from 'express';

import { ProblemError } from './problem';
import { createRoutes } from './routes';
import { attachSocketServer, type SocketServer } from './socketServer';
import { createFakeState, type FakeState } from './state';
import { createTokenIssuer } from './tokens';

/** A problem to answer with, a request that is never answered, or a response that is lost after the route has run. */
type Fault = ProblemError | 'hang' | 'loseResponse';

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;

/** An in-memory API on loopback. It holds only the rules that a screen's test needs; the Go tests cover the rest. */
export async function startFakeServer(initialState: Partial<FakeState> = {}) {
  const state: FakeState = { ...createFakeState(), ...initialState };
  const tokens = createTokenIssuer(state);
  const requests: { route: string; query: Request['query']; body: unknown }[] = [];
  const faults = new Map<string, Fault>();
  let isReachable = true;
  let socketServer: SocketServer | undefined;

  const app = express();
  app.use(express.json());
  app.use((request, response, next) => {
    if (!isReachable) return void request.socket.destroy();
    const route = `${request.method} ${request.path}`;
    requests.push({ route, query: request.query, body: request.body });
    const fault = faults.get(route);
    faults.delete(route);
    if (fault === 'hang') return;
    if (fault === 'loseResponse') response.send = () => response.destroy();
    next(fault instanceof ProblemError ? fault : undefined);
  });
  app.use(createRoutes(state, tokens));
  app.use((error: Error, _request: Request, response: Response, next: NextFunction) => {
    if (!(error instanceof ProblemError)) return next(error);
    const { status, code, errors, message } = error;
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message, errors });
  });

  const httpServer = createServer(app).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    state,
    ...tokens,
    /** The requests so far to a route such as `POST /checkin`. */
    listRequests: (route: string) => requests.filter((request) => request.route === route),
    failNextRequest: (route: string, fault: Fault = new ProblemError(500, 'internal')) => void faults.set(route, fault),
    setReachable: (value: boolean) => void (isReachable = value),
    /** Only on request: the refetch that follows a connection would hide a test's failed request. */
    getSocketServer: () => (socketServer ??= attachSocketServer(httpServer, state, tokens)),
    close: async () => {
      socketServer?.close();
      httpServer.closeAllConnections();
      await new Promise((resolve) => httpServer.close(resolve));
    },
  };
}
