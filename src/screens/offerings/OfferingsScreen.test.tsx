import { OFFERING_ACTIONS } from '@test/fakeServer/routes/offerings';
import { createOfferingFixture } from '@test/fixtures';
import { pressButton, pressTab, renderApp, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

function createDraftFixture() {
  return createOfferingFixture({ status: 'draft', allowedActions: OFFERING_ACTIONS.draft });
}

test('the list opens on the first tab that has an offering', async () => {
  await renderApp({ state: { offerings: [createOfferingFixture({ status: 'paused' })] } });

  await pressTab('Offerings');

  expect(await screen.findByRole('radio', { name: 'Paused 1', checked: true })).toBeVisible();
  expect(await screen.findByText('High Ridge Guided Hike')).toBeVisible();
});

test('a draft that was edited offline is listed once, with its new title', async () => {
  const { setOnline } = await renderApp({ state: { offerings: [createDraftFixture()] } });
  await pressTab('Offerings');
  await pressButton(/High Ridge Guided Hike/);
  setOnline(false);

  await pressButton('Edit');
  await typeText('Title', 'Low Valley Walk');
  await pressButton('Save draft');
  await screen.findByText('Next sessions');
  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: 'Draft 1', checked: true })).toBeVisible();
  expect(await screen.findAllByText('Low Valley Walk')).toHaveLength(1);
  expect(screen.queryByText('High Ridge Guided Hike')).toBeNull();
});
