import { OFFERING_ACTIONS } from '@test/fakeServer/routes/offerings';
import { createOfferingFixture } from '@test/fixtures';
import { pressButton, pressTab, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api/types';

const DRAFT = { status: 'draft', allowedActions: OFFERING_ACTIONS.draft } as const;

async function openOffering(
  overrides: Partial<Schemas['Offering']> = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  const offering = createOfferingFixture(overrides);
  const offerings = [offering];
  const context = await renderApp({ ...options, state: { offerings } });
  await pressTab('Offerings');
  await pressButton(/High Ridge Guided Hike/);
  await screen.findByText('Next sessions');
  return { ...context, offering, offerings };
}

test('a refused publish lists what is missing and leads to the editor', async () => {
  const { offering } = await openOffering({ ...DRAFT, photos: [], photoDetails: [] });

  await pressButton('Publish');

  expect(await screen.findByText('Add at least one photo to publish.')).toBeVisible();
  expect(screen.getByText('Add at least one upcoming session to publish.')).toBeVisible();
  expect(offering.status).toBe('draft');
  await pressButton('Edit offering');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(offering.title);
});

test('a failed pause is explained in its dialog and can be repeated', async () => {
  const { server, offering } = await openOffering();
  server.failNextRequest(`POST /offerings/${offering.id}/pause`);

  await pressButton('More actions');
  await pressButton(/^Pause/);
  await pressButton('Pause offering');
  await screen.findByText('Something went wrong on our side. Please try again.');
  await pressButton('Pause offering');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeVisible();
});

test('a duplicate opens in the editor', async () => {
  const { offering, offerings } = await openOffering();

  await pressButton('More actions');
  await pressButton(/^Duplicate/);
  await pressButton('Make a copy');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(offering.title);
  expect(offerings.map(({ status }) => status)).toEqual(['draft', 'published']);
});

test('a deleted draft leaves the list', async () => {
  await openOffering(DRAFT);

  await pressButton('More actions');
  await pressButton(/^Delete/);
  await pressButton('Delete draft');

  expect(await screen.findByText('Nothing published yet')).toBeVisible();
});

test('without a map, the meeting point shows its coordinates', async () => {
  await openOffering({}, { prepare: ({ services }) => Object.assign(services, { PinMap: null }) });

  expect(screen.getByText('43.14000, -4.81000')).toBeVisible();
});
