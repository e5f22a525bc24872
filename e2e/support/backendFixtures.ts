import { test as base } from '@playwright/test';
import { Partner } from '../../dev/api/partner';
import { DEMO_CREDENTIALS } from '../../dev/credentials';
import { Backend } from './backend';
import { createSeededStorage } from './seededStorage';
import { createStorage, createTestStorageName } from './storage';
import { TestData } from './testData';

const BACKEND_TIMEOUT_MS = 600_000;

export interface BackendFixtures {
  backend: Backend;
  /** A new partner with a profile and no other data. */
  partner: Partner;
  /** Creates records for `partner`. */
  data: TestData;
}

interface BackendOptions {
  /** With `test.use({ isSeeded: true })` the backend holds the seed, and `partner` is the demo account. */
  isSeeded: boolean;
}

/** The fixtures that need no browser. */
export const test = base.extend<BackendFixtures & BackendOptions>({
  isSeeded: [false, { option: true }],

  backend: [
    async ({ isSeeded }, provide, testInfo) => {
      const name = createTestStorageName();
      const backend = await Backend.start(await (isSeeded ? createSeededStorage(name) : createStorage(name)));
      await provide(backend);
      await backend.close();
      if (testInfo.status !== testInfo.expectedStatus) await testInfo.attach('server.log', { path: backend.logPath });
    },
    { timeout: BACKEND_TIMEOUT_MS },
  ],

  partner: async ({ backend, isSeeded }, provide) => {
    await provide(await (isSeeded ? Partner.signIn(backend.apiUrl, DEMO_CREDENTIALS) : backend.createPartner()));
  },

  data: async ({ backend, partner }, provide) => provide(new TestData(backend, partner)),
});
