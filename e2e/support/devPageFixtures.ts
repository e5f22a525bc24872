import { listenOnLoopback } from '../../dev/backend/network';
import { LOOPBACK_ADDRESS } from '../../dev/backend/settings';
import { createDevPage } from '../../dev/page/devPage';
import { test as base } from './fixtures';

/** Adds the dev page, connected to the test's backend. */
export const test = base.extend<{ devPageUrl: string }>({
  devPageUrl: async ({ backend }, provide) => {
    const server = createDevPage(backend, backend.mailSink);
    await provide(`http://${LOOPBACK_ADDRESS}:${await listenOnLoopback(server, 0)}`);
    server.close().closeAllConnections();
  },
});
