import { expect } from '../support/fixtures';
import { OfferingEditorPage } from '../support/offeringEditor';
import { openOffering } from '../support/planningSteps';
import type { PreviewApp } from '../support/previewApp';
import { defineScenes, expectText, type Scene, type SceneContext } from '../support/scenes';

const WHOLE_FORM_HEIGHT = 2950;
const LONG_TITLE = 'Sunrise Ridge Traverse with Breakfast at the Shepherds’ Hut and a Cheese Tasting';

/** A scene that starts in a new account's new editor. */
function createEditorScene(
  name: string,
  runSteps: (editor: OfferingEditorPage, context: SceneContext) => Promise<void>,
  height?: number,
): Scene {
  const steps: Scene['steps'] = async (context) => {
    const editor = new OfferingEditorPage(context.app);
    await editor.openNew();
    await runSteps(editor, context);
  };
  return { name, account: 'fresh', height, steps };
}

async function editPublishedTitle(app: PreviewApp): Promise<OfferingEditorPage> {
  const editor = new OfferingEditorPage(app);
  await editor.openExisting('High Ridge Guided Hike');
  await editor.fillField('Title', 'High Ridge Day Hike');
  return editor;
}

defineScenes('editor', [
  createEditorScene(
    'unmet-requirements',
    async (editor, { page }) => {
      await editor.pressButton('Publish');
      await expect(page.getByText('Add a title.')).toBeVisible();
    },
    WHOLE_FORM_HEIGHT,
  ),
  createEditorScene(
    'long-content',
    async (editor, { app, page }) => {
      await app.holdRequests(/\/photos$/);
      await editor.fillField('Title', LONG_TITLE);
      await editor.fillField('Description', 'An easy morning along the river, with a picnic by the falls.');
      await editor.fillField('Price per person', '1.250.000,50');
      await editor.chooseMeetingPoint('Potes');
      await editor.addPhotos('stream', 'ridge', 'meadow', 'sunset');
      await expect(page.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeVisible();
    },
    WHOLE_FORM_HEIGHT,
  ),
  createEditorScene('photo-menu', async (editor, { page }) => {
    await editor.addPhotos('stream', 'ridge', 'meadow', 'sunset');
    await editor.pressButton('Options for photo 3');
    await expect(page.getByRole('button', { name: 'Remove photo' })).toBeInViewport({ ratio: 1 });
  }),
  createEditorScene('photo-viewer', async (editor, { page }) => {
    await editor.addPhotos('stream', 'ridge');
    await editor.pressButton('View photo 1');
    await expect(page.getByText('Photo 1 of 2')).toBeInViewport();
  }),
  createEditorScene('place-search', (editor) => editor.searchMeetingPoint('Santander')),
  createEditorScene('move-pin', async (editor, { page }) => {
    await editor.pressButton('Use my location');
    await editor.pressButton('Move the pin');
    await expect(page.getByRole('button', { name: 'Use this spot' })).toBeInViewport({ ratio: 1 });
  }),
  createEditorScene('offline-location-denied', async (editor, { app, page }) => {
    await editor.denyLocation();
    await editor.pressButton('Use my location');
    await app.setOffline();
    await editor.pressButton('Place, to do');
    await expect(page.getByText('Location is off')).toBeInViewport();
  }),
  createEditorScene('timezone-picker', async (editor, { page }) => {
    await editor.pressButton(/^Timezone:/);
    await page.getByRole('searchbox').fill('spain');
    await expect(page.getByRole('radio', { name: 'Canary' })).toBeInViewport();
  }),
  createEditorScene('language-picker', async (editor, { page }) => {
    await editor.pressButton('Add a language');
    await page.getByRole('checkbox', { name: 'Arabic' }).click();
    await expect(page.getByRole('checkbox', { name: 'Arabic' })).toBeChecked();
  }),
  createEditorScene('waiting-drafts', async (editor, { app, page }) => {
    await editor.fillField('Price per person', 'ten');
    await editor.pressButton('Back');
    await expect(page.getByText('Not uploaded')).toBeVisible();
    await editor.openNew();
    await app.setOffline();
    await editor.fillField('Title', LONG_TITLE);
    await editor.addPhotos('stream');
    await editor.pressButton('Save draft');
    await expect(page.getByText('Waiting to upload')).toBeVisible();
  }),
  {
    name: 'published',
    height: WHOLE_FORM_HEIGHT,
    steps: ({ app }) => new OfferingEditorPage(app).openExisting('High Ridge Guided Hike'),
  },
  {
    name: 'conflict',
    steps: async ({ app, page }) => {
      const editor = await editPublishedTitle(app);
      const problem = { title: 'Conflict', status: 409, code: 'version_conflict', detail: 'test fault' } as const;
      await app.failRequests(/^\/offerings\/[^/]+$/, problem);
      await editor.pressButton('Save changes');
      await expect(page.getByRole('button', { name: 'Save as new draft' })).toBeVisible();
    },
  },
  {
    name: 'leave-dialog',
    steps: async ({ app, page }) => {
      await (await editPublishedTitle(app)).pressButton('Back');
      await expectText(page, 'Discard your changes?');
    },
  },
  {
    name: 'save-error',
    steps: async ({ app, page }) => {
      const editor = await editPublishedTitle(app);
      await app.failRequests(/^\/offerings\/[^/]+$/);
      await editor.pressButton('Save changes');
      await expectText(page, 'Something went wrong on our side');
    },
  },
  {
    name: 'unsent-changes',
    steps: async ({ app, page }) => {
      await editPublishedTitle(app);
      await page.reload();
      await openOffering(app, 'High Ridge Guided Hike');
      await expectText(page, 'Continue editing');
    },
  },
  createEditorScene('new', (_editor, { page }) => expectText(page, 'Saved as you type')),
  createEditorScene('place-search-empty', async (editor, { app, page }) => {
    await app.loadPlaces();
    await editor.pressButton(/^Meeting point:/);
    await page.getByRole('searchbox').fill('Zzzqx');
    await expectText(page, 'Nothing found');
  }),
  createEditorScene('discard-draft-dialog', async (editor, { app, page }) => {
    await app.setOffline();
    await editor.fillField('Title', 'Forest Stream Walk');
    await editor.pressButton('Save draft');
    await editor.pressButton('Discard Forest Stream Walk');
    await expectText(page, 'Discard this draft?');
  }),
]);
