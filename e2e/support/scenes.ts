import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/backend/settings';
import { expect, type Fixtures, test } from './fixtures';

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// This rule is about scrolling a browser element with arrow keys; a native scroll view has no such requirement.
const BROWSER_ONLY_AXE_RULES = ['scrollable-region-focusable'];
const MAX_FRAME_COUNT = 8;

const ALL_VARIANTS = [
  { name: 'light-390', colorScheme: 'light', width: 390, height: 844 },
  { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'dark-320', colorScheme: 'dark', width: 320, height: 568 },
  { name: 'light-320', colorScheme: 'light', width: 320, height: 568 },
  // A browser has no font scale. This is 390 × 844 divided by 1.5, which leaves text less room than 150% does.
  { name: 'light-260', colorScheme: 'light', width: 260, height: 563 },
] as const;

type Variant = (typeof ALL_VARIANTS)[number];
export type SceneContext = Pick<Fixtures, 'app' | 'backend' | 'partner' | 'data' | 'consoleProblems'> & { page: Page };

export interface Scene {
  /** In kebab-case; the file is screenshots/<area>/<name>.<variant>.png. */
  name: string;
  /** `seeded` (the default) is the demo account, `fresh` a partner with no data, `none` signed out. */
  account?: 'seeded' | 'fresh' | 'none';
  /** Runs before the app opens: create data, or hold or fail requests. */
  prepare?: (context: SceneContext) => Promise<unknown>;
  /** Leads from the first screen to the scene, and ends by waiting for something that the scene shows. */
  steps: (context: SceneContext) => Promise<unknown>;
  /** Replaces the viewport's height, to show the whole of a long screen. */
  height?: number;
}

/** The variants whose names match the regular expression in VARIANT, or all of them. */
function selectVariants(): Variant[] {
  const variants = ALL_VARIANTS.filter(({ name }) => new RegExp(process.env.VARIANT ?? '').test(name));
  if (variants.length === 0) throw new Error(`VARIANT matches none of ${ALL_VARIANTS.map(({ name }) => name)}.`);
  return variants;
}

async function applyVariant(page: Page, variant: Variant, height: number = variant.height): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize({ width: variant.width, height });
}

// A spinner never settles, so the number of frames is bounded.
async function saveSettledFrame(page: Page, filePath: string): Promise<void> {
  await page.waitForFunction(() => [...document.images].every((image) => image.complete || image.loading === 'lazy'));
  let previousFrame: Buffer | undefined;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const frame = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode analyzes in the page itself, instead of opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(AXE_TAGS)
    .disableRules(BROWSER_ONLY_AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary?.split('\n')[1]?.trim()} in ${node.html.slice(0, 200)}`),
  );
}

/** Waits for text on the current screen. The screens below it stay in the DOM. */
export async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** The loading, error and offline states of a screen that openScreen reaches with no data from requestPath in the cache. */
export function createUncachedScenes(name: string, requestPath: string | RegExp, openScreen: Scene['steps']): Scene[] {
  const holdRequests: Scene['prepare'] = ({ app }) => app.holdRequests(requestPath);
  const showLoading: Scene['steps'] = async (context) => {
    await openScreen(context);
    await expect(context.page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  };
  return [
    { name: `${name}-loading`, prepare: holdRequests, steps: showLoading },
    {
      name: `${name}-error`,
      prepare: ({ app }) => app.failRequests(requestPath),
      steps: async (context) => {
        await openScreen(context);
        await expectText(context.page, 'This didn’t load');
      },
    },
    {
      name: `${name}-offline-uncached`,
      prepare: holdRequests,
      steps: async (context) => {
        await showLoading(context);
        await context.app.setOffline();
        await expectText(context.page, 'Not on this phone yet');
      },
    },
  ];
}

/** Declares one test for each scene. It runs the steps once, then saves and checks each variant. */
export function defineScenes(area: string, scenes: Scene[]): void {
  const variants = selectVariants();
  for (const { name, account = 'seeded', prepare, steps, height } of scenes) {
    test.describe(() => {
      test.use({ isSeeded: account === 'seeded' });
      test(`${area}/${name}`, async ({ app, backend, partner, data, consoleProblems, page }) => {
        const context = { app, backend, partner, data, consoleProblems, page };
        await prepare?.(context);
        await app.open(account === 'none' ? undefined : partner);
        await steps(context);
        // A phone has no hover state.
        await page.mouse.move(0, 0);

        for (const variant of variants) {
          await applyVariant(page, variant, height);
          await saveSettledFrame(page, path.join(ROOT_DIRECTORY, 'screenshots', area, `${name}.${variant.name}.png`));
          expect.soft(await listAccessibilityViolations(page), `axe violations in ${variant.name}`).toEqual([]);
        }
      });
    });
  }
}
