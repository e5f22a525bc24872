import { expect } from '../support/fixtures';
import { chooseMenuAction, getButton, openOffering } from '../support/planningSteps';
import { createUncachedScenes, defineScenes, expectText, type Scene } from '../support/scenes';

const HIKE = 'High Ridge Guided Hike';
const DRAFT = 'Wine and Folk Music Night';
const LONG_TITLE = 'Three-Day Traverse of the Central Massif with Mountain Huts, Meals and Transfers';

const createLongOffering: Scene['prepare'] = ({ data }) =>
  data.createPublishedOffering({
    title: LONG_TITLE,
    priceMinor: 123_456_750,
    durationMin: 3 * 24 * 60,
    timezone: 'America/Los_Angeles',
    languages: ['en', 'es', 'fr', 'de', 'it', 'pt', 'ja'],
    bookingCutoffMin: 2880,
    photos: ['ridge', 'sunset'],
    capacity: 1200,
  });

function createListScene(name: string, expectedText: string, options: Partial<Scene> = {}): Scene {
  const steps: Scene['steps'] = async ({ app, page }) => {
    await app.openTab('Offerings');
    await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
  };
  return { name, steps, ...options };
}

function createDialogScene(action: string, title: string, status?: string): Scene {
  const steps: Scene['steps'] = async ({ app, page }) => {
    await openOffering(app, title, status);
    await chooseMenuAction(page, action);
    await expect(page.getByRole('dialog')).toBeVisible();
  };
  return { name: `${action.toLowerCase()}-dialog`, steps };
}

defineScenes('offerings', [
  createListScene('list', 'per person'),
  createListScene('list-empty', 'Nothing published yet', { account: 'fresh' }),
  createListScene('list-long', 'per person', { account: 'fresh', prepare: createLongOffering }),
  createListScene('list-loading', 'Archived', { prepare: ({ app }) => app.holdRequests('/offerings') }),
  createListScene('list-error', 'This didn’t load', { prepare: ({ app }) => app.failRequests('/offerings') }),
  { name: 'detail', height: 1800, steps: ({ app }) => openOffering(app, HIKE) },
  { name: 'detail-draft', height: 1500, steps: ({ app }) => openOffering(app, DRAFT, 'Draft') },
  { name: 'detail-archived', steps: ({ app }) => openOffering(app, 'Shepherds', 'Archived') },
  {
    name: 'detail-long',
    account: 'fresh',
    height: 1800,
    prepare: createLongOffering,
    steps: ({ app }) => openOffering(app, LONG_TITLE),
  },
  {
    name: 'detail-offline',
    steps: async ({ app, page }) => {
      await openOffering(app, 'Open-Air Painting', 'Paused');
      await app.setOffline();
      await expect(getButton(page, 'Resume')).toBeDisabled();
    },
  },
  {
    name: 'menu',
    steps: async ({ app, page }) => {
      await openOffering(app, HIKE);
      await getButton(page, 'More actions').click();
      await expect(getButton(page, /^Archive Stop/)).toBeInViewport();
    },
  },
  createDialogScene('Pause', HIKE),
  createDialogScene('Duplicate', HIKE),
  createDialogScene('Archive', HIKE),
  createDialogScene('Delete', DRAFT, 'Draft'),
  {
    name: 'archive-blocked',
    steps: async ({ app, page }) => {
      await openOffering(app, HIKE);
      await chooseMenuAction(page, 'Archive');
      await getButton(page, 'Archive it').click();
      await expect(getButton(page, 'See bookings')).toBeVisible();
    },
  },
  {
    name: 'publish-refused',
    steps: async ({ app, page }) => {
      await openOffering(app, DRAFT, 'Draft');
      await getButton(page, 'Publish').click();
      await expect(getButton(page, 'Edit offering')).toBeVisible();
    },
  },
  ...createUncachedScenes('detail', /^\/offerings/, async ({ page }) => {
    await getButton(page, /^Hannah · /).click();
    await chooseMenuAction(page, 'View offering');
  }),
  {
    name: 'list-offline',
    steps: async ({ app, page }) => {
      await app.openTab('Offerings');
      await expectText(page, 'per person');
      await app.setOffline();
      await expectText(page, 'You’re offline.');
    },
  },
]);
