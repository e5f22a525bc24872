import { test as base, expect, type Page } from '@playwright/test';
import { Partner } from '../../dev/api/partner';
import { DEMO_CREDENTIALS } from '../../dev/credentials';
import { Backend } from './backend';
import { PreviewApp } from './previewApp';
import { createSeededStorage } from './seededStorage';
import { createStorage, createTestStorageName } from './storage';
import { TestData } from './testData';

const BACKEND_TIMEOUT_MS = 600_000;

const FOREIGN_CONSOLE_MESSAGES = [
  // Chromium logs each failed request, which the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // react-native-web warns about native props that libraries pass.
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  // A Metro preview warns about the tests' reduced motion, and when a test takes the page offline.
  /^\[Reanimated\] Reduced motion setting is enabled/,
  /^Disconnected from Metro/,
];

function collectConsoleProblems(page: Page, problems: string[]): void {
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isForeign = FOREIGN_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isForeign) problems.push(message.text());
  });
}

export interface Fixtures {
  /** With `test.use({ isSeeded: true })` the backend holds the seed, and `partner` is the demo account. */
  isSeeded: boolean;
  backend: Backend;
  /** A new partner with a profile and no other data. */
  partner: Partner;
  /** Creates records for `partner`. */
  data: TestData;
  /** Console errors, warnings and uncaught exceptions. Any that remain at the end fail the test. */
  consoleProblems: string[];
  app: PreviewApp;
  /** Returns the app in another browser context, as on a second phone. */
  createApp: () => Promise<PreviewApp>;
}

export const test = base.extend<Fixtures>({
  isSeeded: [false, { option: true }],

  baseURL: async ({ baseURL }, provide) => provide(baseURL ?? process.env.PREVIEW_URL),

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

  consoleProblems: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      collectConsoleProblems(page, problems);
      await provide(problems);
      expect(problems, 'console errors, warnings and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ backend, page }, provide) => provide(new PreviewApp(page, backend.apiUrl)),

  createApp: async ({ backend, browser, consoleProblems }, provide) => {
    const apps: PreviewApp[] = [];
    await provide(async () => {
      const app = new PreviewApp(await browser.newPage(), backend.apiUrl);
      collectConsoleProblems(app.page, consoleProblems);
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map((app) => app.page.close()));
  },
});

export { expect };
