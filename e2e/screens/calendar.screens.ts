import type { Page } from '@playwright/test';
import { expect } from '../support/fixtures';
import { getButton } from '../support/planningSteps';
import { createUncachedScenes, defineScenes, expectText, type Scene } from '../support/scenes';

const CALENDAR_PATHS = /^\/(calendar|sessions)$/;

async function openChangeScreen(page: Page): Promise<void> {
  await getButton(page, 'Calendar').click();
  await getButton(page, 'Close or change sessions').click();
}

async function openChangeForm(page: Page, action: string): Promise<void> {
  await openChangeScreen(page);
  await page.getByRole('radio', { name: action }).click();
}

async function openFeed(page: Page): Promise<void> {
  await getButton(page, 'Calendar').click();
  await getButton(page, 'Calendar feed').click();
}

const createFeed: Scene['prepare'] = ({ partner }) => partner.api.post('/calendar-feed');

function createMonthScene(name: string, expectedLabel: RegExp, options: Partial<Scene> = {}): Scene {
  const steps: Scene['steps'] = async ({ page }) => {
    await getButton(page, 'Calendar').click();
    await expect(page.getByLabel(expectedLabel).first()).toBeVisible();
  };
  return { name, steps, ...options };
}

defineScenes('calendar', [
  createMonthScene('month', /^Today, .* guests/),
  createMonthScene('month-empty', /^Go to offerings/, { account: 'fresh', prepare: ({ data }) => data.createDraft() }),
  createMonthScene('month-loading', /^Loading/, { prepare: ({ app }) => app.holdRequests(CALENDAR_PATHS) }),
  createMonthScene('month-error', /^Try again/, { prepare: ({ app }) => app.failRequests(CALENDAR_PATHS) }),
  {
    name: 'month-offline',
    steps: async ({ app, page }) => {
      await getButton(page, 'Calendar').click();
      await page.getByLabel(/^Today, .* guests/).waitFor();
      await app.setOffline();
      await expect(getButton(page, 'Close or change sessions')).toBeDisabled();
    },
  },
  {
    name: 'change-stop-sales',
    height: 1100,
    steps: async ({ page }) => {
      await openChangeForm(page, 'Stop sales');
      await expect(getButton(page, /^Stop sales for/)).toBeVisible();
    },
  },
  {
    name: 'change-blocked',
    height: 1100,
    steps: async ({ page }) => {
      await openChangeForm(page, 'Change capacity');
      await page.getByRole('textbox', { name: 'Capacity' }).fill('2');
      await expect(page.getByText(/more guests than that/)).toBeVisible();
    },
  },
  {
    name: 'change-offerings',
    steps: async ({ page }) => {
      await openChangeForm(page, 'Stop sales');
      await getButton(page, /^Offerings:/).click();
      await page.getByRole('checkbox', { name: 'Forest Stream Walk' }).click();
    },
  },
  {
    name: 'change-cancel-dialog',
    steps: async ({ page }) => {
      await openChangeForm(page, 'Cancel sessions');
      await page.getByLabel('Message to guests').fill('A storm is coming, so the paths are closed. We are sorry!');
      await getButton(page, /^Cancel \d+ session/).click();
      await expect(getButton(page, 'Yes, cancel')).toBeEnabled();
    },
  },
  {
    name: 'feed-off',
    steps: async ({ page }) => {
      await openFeed(page);
      await expect(getButton(page, 'Create link')).toBeVisible();
    },
  },
  {
    name: 'feed-on',
    prepare: createFeed,
    steps: async ({ page }) => {
      await openFeed(page);
      await expect(getButton(page, 'Copy link')).toBeVisible();
    },
  },
  {
    name: 'feed-revoke-dialog',
    prepare: createFeed,
    steps: async ({ page }) => {
      await openFeed(page);
      await getButton(page, /^Turn off feed/).click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  ...createUncachedScenes('feed', '/calendar-feed', ({ page }) => openFeed(page)),
  ...createUncachedScenes('change', '/offerings', ({ page }) => openChangeScreen(page)),
  {
    name: 'change-empty',
    account: 'fresh',
    prepare: async ({ data, partner }) =>
      partner.api.post('/offerings/{id}/archive', { path: { id: (await data.createDraft()).id } }),
    steps: async ({ page }) => {
      await openChangeScreen(page);
      await expectText(page, 'Nothing to change yet');
    },
  },
]);
