import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { expect } from '../support/fixtures';
import { createLongBooking } from '../support/longContent';
import { getButton, openOffering, pickValue } from '../support/planningSteps';
import type { PreviewApp } from '../support/previewApp';
import { createUncachedScenes, defineScenes, expectText } from '../support/scenes';

const HIKE = 'High Ridge Guided Hike';

async function openWeeklyEditor(app: PreviewApp): Promise<void> {
  await openOffering(app, HIKE);
  await getButton(app.page, 'Add sessions').click();
  await app.page.getByRole('tab', { name: 'Every week' }).click();
}

async function fillWeeklyEditor(app: PreviewApp, dayCount: number): Promise<void> {
  const { page } = app;
  await openWeeklyEditor(app);
  for (const name of ['Tuesday', 'Thursday', 'Saturday']) await page.getByRole('checkbox', { name }).click();
  for (const time of ['10:00', '15:30']) await pickValue(page, 'Add a start time', time);
  await pickValue(page, /^Until/, format(addDays(new Date(), dayCount), 'yyyy-MM-dd'));
}

defineScenes('sessions', [
  {
    name: 'editor-single',
    steps: async ({ app, page }) => {
      await openOffering(app, HIKE);
      await getButton(page, 'Add sessions').click();
      await expect(getButton(page, 'Add a start time')).toBeVisible();
    },
  },
  {
    name: 'editor-weekly',
    steps: async ({ app, page }) => {
      await fillWeeklyEditor(app, 80);
      await expect(getButton(page, /^Add \d+ sessions/)).toBeVisible();
    },
  },
  {
    name: 'editor-too-many',
    steps: async ({ app, page }) => {
      await fillWeeklyEditor(app, 2000);
      await expect(page.getByText(/more than 1,000 sessions/)).toBeVisible();
    },
  },
  {
    name: 'editor-errors',
    steps: async ({ app, page }) => {
      await openWeeklyEditor(app);
      await page.getByRole('textbox', { name: 'Capacity' }).fill('200000');
      await getButton(page, 'Add sessions').click();
      await expect(page.getByText('Choose at least one day.')).toBeVisible();
    },
  },
  {
    name: 'list-upcoming',
    steps: async ({ app, page }) => {
      await openOffering(app, HIKE);
      await getButton(page, 'All sessions').click();
      await expect(page.getByRole('tab', { name: 'Upcoming' })).toBeVisible();
    },
  },
  {
    name: 'list-past',
    steps: async ({ app, page }) => {
      await openOffering(app, HIKE);
      await getButton(page, 'All sessions').click();
      await page.getByRole('tab', { name: 'Past' }).click();
      await expect(getButton(page, /Ended/).first()).toBeVisible();
    },
  },
  {
    name: 'list-empty',
    steps: async ({ app, page }) => {
      await openOffering(app, 'Wine and Folk Music Night', 'Draft');
      await getButton(page, 'All sessions').click();
      await expect(page.getByRole('heading', { name: 'No upcoming sessions' })).toBeVisible();
    },
  },
  ...createUncachedScenes('list', /^\/offerings\/.*\/sessions$/, async ({ app, page }) => {
    await openOffering(app, HIKE);
    await getButton(page, 'All sessions').click();
    await expect(page.getByRole('tab', { name: 'Upcoming' })).toBeVisible();
  }),
  {
    name: 'editor-offline',
    steps: async ({ app, page }) => {
      await fillWeeklyEditor(app, 80);
      await app.setOffline();
      await expectText(page, 'You’re offline.');
    },
  },
  {
    name: 'editor-loading',
    account: 'fresh',
    prepare: async ({ app, data }) => {
      await createLongBooking(data);
      await app.holdRequests(/^\/offerings/);
    },
    steps: async ({ page }) => {
      await getButton(page, /can’t be booked/).click();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    },
  },
]);
