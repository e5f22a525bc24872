import type { Partner } from '../dev/api/partner';
import { expect, test as baseTest } from './support/fixtures';
import { OfferingEditorPage } from './support/offeringEditor';

const test = baseTest.extend<{ editor: OfferingEditorPage }>({
  editor: ({ app }, provide) => provide(new OfferingEditorPage(app)),
});

async function listOfferings(partner: Partner) {
  return (await partner.api.get('/offerings')).items;
}

test('acceptance check 2: a draft with no photo is not published', async ({ app, data, editor, page, partner }) => {
  const draft = await data.createDraft({ photos: [] });
  await data.createSession(draft);
  await app.open(partner);
  await editor.openExisting(draft.title);

  await editor.pressButton('Publish');

  await expect(page.getByText('Add at least one photo to publish.')).toBeInViewport();
  expect(await listOfferings(partner)).toMatchObject([{ status: 'draft' }]);
});

test('acceptance check 3: a complete draft is published', async ({ app, data, editor, page, partner }) => {
  const draft = await data.createDraft();
  await data.createSession(draft);
  await app.open(partner);
  await editor.openExisting(draft.title);

  await editor.pressButton('Publish');

  await expect(page.getByRole('radio', { name: 'Published 1' })).toBeChecked();
  await expect(page.getByRole('button', { name: draft.title })).toBeVisible();
  expect(await listOfferings(partner)).toMatchObject([{ status: 'published' }]);
});

test('a new offering gets its dates and is published in one flow', async ({ app, editor, page, partner }) => {
  await app.open(partner);
  await editor.openNew();
  await editor.fillField('Title', 'Forest Stream Walk');
  await editor.fillField('Description', 'An easy morning along the river.');
  await editor.addPhotos('stream');
  await editor.chooseMeetingPoint('Potes');
  await editor.fillField('Price per person', '28');
  await editor.pressButton('Publish');
  await expect(page.getByText('Add at least one upcoming session to publish.')).toBeInViewport();

  await editor.pressButton('Add sessions');
  await editor.pressButton('Add a start time');
  await editor.pressButton('Done');
  await editor.pressButton('Add 1 session');
  await expect(page.getByRole('button', { name: 'Dates, done' })).toBeVisible();
  await editor.pressButton('Publish');

  await expect(page.getByRole('radio', { name: 'Published 1' })).toBeChecked();
  expect(await listOfferings(partner)).toMatchObject([{ priceMinor: 2800, photos: [expect.any(String)] }]);
});

test('an offline draft with two photos arrives once after a reload', async ({ app, editor, page, partner }) => {
  await app.open(partner);
  await editor.openNew();
  // Only the API is cut off, since the reload has to fetch the page.
  const reconnect = await app.abortRequests(/./);
  await app.setOffline();
  await editor.fillField('Title', 'Forest Stream Walk');
  await editor.addPhotos('stream', 'meadow');
  await editor.pressButton('Save draft');
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await app.setOffline(false);
  await page.reload();
  await app.openTab('Offerings');
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  expect(await listOfferings(partner)).toEqual([]);
  await reconnect();

  await expect(page.getByText('Waiting to upload')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Forest Stream Walk' })).toHaveCount(1);
  expect(await listOfferings(partner)).toMatchObject([
    { title: 'Forest Stream Walk', version: 1, photos: [expect.any(String), expect.any(String)] },
  ]);
});

test('a decimal-comma price is unchanged by three more saves', async ({ app, data, editor, page, partner }) => {
  const draft = await data.createDraft();
  await app.open(partner);
  await editor.openExisting(draft.title);
  await editor.fillField('Price per person', '12,50');

  for (const version of [2, 3, 4, 5]) {
    // A save with no change sends nothing.
    await editor.fillField('Description', `Version ${version}`);
    await editor.pressButton('Save draft');
    await editor.pressButton('Edit');

    await expect(page.getByRole('textbox', { name: 'Price per person' })).toHaveValue('12.50');
    expect(await listOfferings(partner)).toMatchObject([{ priceMinor: 1250, version }]);
  }
});

test('with location denied, the meeting point comes from search', async ({ app, editor, page, partner }) => {
  await app.open(partner);
  await editor.denyLocation();
  await editor.openNew();
  await expect(page.getByText('Location is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeHidden();

  await editor.chooseMeetingPoint('Kyoto');
  await editor.fillField('Where to meet', 'Kyoto Station, north exit');
  await editor.pressButton('Save draft');

  await expect(page.getByRole('radio', { name: 'Draft 1' })).toBeChecked();
  expect(await listOfferings(partner)).toMatchObject([
    { timezone: 'Asia/Tokyo', meetingPoint: { label: 'Kyoto Station, north exit', lat: expect.closeTo(35, 0) } },
  ]);
});
