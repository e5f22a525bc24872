import { expect, type Page } from '@playwright/test';
import { test as base, type BackendFixtures } from './backendFixtures';
import { PreviewApp } from './previewApp';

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

interface BrowserFixtures {
  /** Console errors, warnings and uncaught exceptions. Any that remain at the end fail the test. */
  consoleProblems: string[];
  app: PreviewApp;
  /** Returns the app in another browser context, as on a second phone. */
  createApp: () => Promise<PreviewApp>;
}

export type Fixtures = BackendFixtures & BrowserFixtures;

export const test = base.extend<BrowserFixtures>({
  baseURL: async ({ baseURL }, provide) => provide(baseURL ?? process.env.PREVIEW_URL),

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
