import { OFFERING_ACTIONS } from '@test/fakeServer/routes/offerings';
import { createOfferingFixture } from '@test/fixtures';
import { pressButton, pressTab, renderApp, typeText } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import { clearTokens, storeTokens } from '@/stores/authStore';

async function openNewEditor() {
  await pressTab('Offerings');
  await pressButton('New offering');
}

async function saveNewDraft(title: string) {
  await openNewEditor();
  await typeText('Title', title);
  await pressButton('Save draft');
  await screen.findByLabelText('New offering');
}

async function renderPublishedEditor() {
  const offering = createOfferingFixture({ allowedActions: OFFERING_ACTIONS.published });
  const app = await renderApp({ state: { offerings: [offering] } });
  await pressTab('Offerings');
  await pressButton(/High Ridge Guided Hike/);
  await pressButton('Edit');
  return { ...app, offering };
}

async function renderOffline() {
  const app = await renderApp();
  await pressTab('Offerings');
  app.setOnline(false);
  return app;
}

test('Publish lists every unmet requirement beside an unreadable price, and sends nothing', async () => {
  const { server } = await renderApp();
  await openNewEditor();
  await typeText('Price per person', 'ten');
  await pressButton('Publish');

  expect(await screen.findByText('Enter an amount, like 12.50.')).toBeOnTheScreen();
  for (const message of [
    /^Add a title/,
    /^Describe what/,
    /at least one photo/,
    /^Choose where/,
    /one upcoming session/,
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(server.state.offerings).toEqual([]);
});

test('an untouched editor leaves no draft behind', async () => {
  const { server } = await renderApp();
  await openNewEditor();
  await pressButton('Back');
  await saveNewDraft('Forest Stream Walk');

  await waitFor(() => expect(server.state.offerings).toMatchObject([{ title: 'Forest Stream Walk' }]));
  expect(screen.queryByText('Untitled draft')).toBeNull();
});

test('text that was being typed when the app was killed is uploaded after the restart', async () => {
  const { server, restartApp } = await renderApp();
  await openNewEditor();
  await typeText('Title', 'Forest Stream Walk');
  await screen.findByText('Draft saved on this phone');

  restartApp();

  await waitFor(() => expect(server.state.offerings).toMatchObject([{ title: 'Forest Stream Walk' }]));
});

test('a rejected draft says why and does not block the next one', async () => {
  const { server, setOnline } = await renderOffline();
  await saveNewDraft('Good title');
  await saveNewDraft('Bad\0title');

  setOnline(true);

  expect(await screen.findByText(/^Title: This doesn’t look right/)).toBeOnTheScreen();
  await waitFor(() => expect(server.state.offerings).toMatchObject([{ title: 'Good title' }]));
});

test('an uploaded photo is deleted from the phone', async () => {
  const { server, services } = await renderApp();
  await openNewEditor();
  await pressButton('Add photos');
  await screen.findByText('Cover');
  await pressButton('Save draft');

  await waitFor(() => expect(services.photos.deletePhoto).toHaveBeenCalledWith('photo-1.jpg'));
  expect(server.state.offerings).toMatchObject([{ photos: ['/photos/photo-1.jpg'] }]);
});

test('a waiting draft survives a forced sign-out', async () => {
  const { server, setOnline } = await renderOffline();
  await saveNewDraft('Forest Stream Walk');
  await clearTokens('expired');
  await screen.findByLabelText('Password');
  setOnline(true);

  await storeTokens(server.issueTokens());

  await waitFor(() => expect(server.state.offerings).toMatchObject([{ title: 'Forest Stream Walk' }]));
});

test('a discarded waiting draft is gone', async () => {
  await renderOffline();
  await saveNewDraft('Forest Stream Walk');
  await pressButton('Discard Forest Stream Walk');
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryAllByText('Forest Stream Walk').length).toBe(0));
});

test('a version conflict keeps both texts', async () => {
  const { server, offering } = await renderPublishedEditor();
  await typeText('Title', 'Title from this phone');
  Object.assign(offering, { title: 'Title from another phone', version: 2 });
  await pressButton('Save changes');
  await pressButton('Save as new draft');

  await waitFor(() =>
    expect(server.state.offerings).toMatchObject([
      { title: 'Title from this phone', status: 'draft', photos: offering.photos },
      { title: 'Title from another phone', status: 'published' },
    ]),
  );
});

test('a published offering cannot be saved without a description', async () => {
  const { offering } = await renderPublishedEditor();
  await typeText('Description', ' ');
  await pressButton('Save changes');

  expect(await screen.findByText('Describe what guests will do.')).toBeOnTheScreen();
  expect(offering.version).toBe(1);
});

test('leaving the edits of a published offering asks first and sends nothing', async () => {
  const { offering } = await renderPublishedEditor();
  await typeText('Title', 'Another title');
  await screen.findByDisplayValue('Another title');
  await pressButton('Back');
  await pressButton('Discard');
  await pressButton('Edit');

  expect(await screen.findByDisplayValue('High Ridge Guided Hike')).toBeOnTheScreen();
  expect(offering.version).toBe(1);
});

test('without a map, the current location is shown as coordinates', async () => {
  await renderApp({ prepare: ({ services }) => void Object.assign(services, { PinMap: null }) });
  await openNewEditor();
  await pressButton('Use my location');

  expect(await screen.findByText('43.14000, -4.81000')).toBeOnTheScreen();
});

test('unsaved edits of a published offering survive an app kill, and are not sent', async () => {
  const { offering, restartApp } = await renderPublishedEditor();
  await typeText('Title', 'Another title');
  await screen.findByDisplayValue('Another title');

  restartApp();
  await pressTab('Offerings');
  await pressButton(/High Ridge Guided Hike/);
  await pressButton(/Continue editing/);

  expect(await screen.findByDisplayValue('Another title')).toBeOnTheScreen();
  expect(offering.version).toBe(1);
});
