import AsyncStorage from '@react-native-async-storage/async-storage';
import { ProblemError } from '@test/fakeServer/problem';
import { startFakeServer, type FakeServer } from '@test/fakeServer/server';
import { createFakeServices } from '@test/fakeServices';
import { createOfferingFixture } from '@test/fixtures';

import { setApiUrl } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { OfferingValues } from '@/lib/drafts/draft';
import { createQueryClient } from '@/lib/query/queryClient';
import { clearTokens, restoreTokens } from '@/stores/authStore';
import { getDraft, storeDraft, storeDraftValues } from '@/stores/draftStore';

import { createDraftFromOffering, createLocalDraft } from '../offeringValues';
import { createLocalPhoto } from '../photoList';
import { copyDraft } from './copyDraft';
import { uploadDraft, type UploadContext } from './uploadDraft';

let server: FakeServer;
let context: UploadContext;

beforeEach(async () => {
  server = await startFakeServer();
  const { services } = createFakeServices(server.url, JSON.stringify(server.issueTokens()));
  context = { photos: services.photos, queryClient: createQueryClient() };
  setApiUrl(server.url);
  await restoreTokens(services.tokenStorage);
  // The store reads the account's drafts first; this read is queued behind it.
  await AsyncStorage.getAllKeys();
});

afterEach(async () => {
  await clearTokens('requested');
  await AsyncStorage.clear();
  await server.close();
});

function storeNewDraft(changes: Partial<OfferingValues> = {}) {
  const { values } = createDraftFromOffering(createOfferingFixture());
  const draft = createLocalDraft({ ...values, photos: [], ...changes });
  storeDraft(draft);
  return draft.id;
}

function storeExistingOffering(overrides: Partial<Schemas['Offering']> = {}) {
  const offering = createOfferingFixture(overrides);
  server.state.offerings.push(offering);
  storeDraft(createDraftFromOffering(offering));
  return offering;
}

function editDraft(id: string, changes: Partial<OfferingValues>) {
  storeDraftValues(id, { ...getDraft(id).values, ...changes });
}

function createServerPhoto(name: string) {
  return { id: name, url: `/photos/${name}`, thumbnailUrl: `/photos/${name}` };
}

test('an edit after a lost response does not conflict with the lost save', async () => {
  const id = storeNewDraft({ title: 'First title' });
  server.failNextRequest(`PUT /offerings/${id}`, 'loseResponse');
  await expect(uploadDraft(id, context)).rejects.toMatchObject({ code: 'network' });

  editDraft(id, { title: 'Second title' });
  await uploadDraft(id, context);

  expect(server.state.offerings).toMatchObject([{ id, title: 'Second title', version: 2 }]);
});

test('a photo whose response was lost is not sent again', async () => {
  const id = storeNewDraft({ photos: ['a.jpg', 'b.jpg'].map(createLocalPhoto) });
  server.failNextRequest(`POST /offerings/${id}/photos`, 'loseResponse');
  await expect(uploadDraft(id, context)).rejects.toMatchObject({ code: 'network' });

  await uploadDraft(id, context);

  expect(server.state.offerings).toMatchObject([{ photos: ['/photos/a.jpg', '/photos/b.jpg'], version: 1 }]);
  expect(server.listRequests(`POST /offerings/${id}/photos`)).toHaveLength(2);
});

test('refused content does not stop its correction', async () => {
  const id = storeNewDraft({ title: 'Bad\0title' });
  await expect(uploadDraft(id, context)).rejects.toMatchObject({ code: 'validation_failed' });

  editDraft(id, { title: 'Good title' });
  await uploadDraft(id, context);

  expect(server.state.offerings).toMatchObject([{ title: 'Good title' }]);
});

test('a photo that is too large is reported as a photo error', async () => {
  const id = storeNewDraft({ photos: [createLocalPhoto('a.jpg')] });
  server.failNextRequest(`POST /offerings/${id}/photos`, new ProblemError(413, 'payload_too_large'));

  await expect(uploadDraft(id, context)).rejects.toMatchObject({ fieldErrors: [{ field: 'file' }] });
  expect(getDraft(id).hasUnsentChanges).toBe(true);
});

test('all ten photos of a published offering can be replaced at once', async () => {
  const names = Array.from({ length: 10 }, (_, index) => `${index}.jpg`);
  const offering = storeExistingOffering({ photoDetails: names.map((name) => createServerPhoto(`old-${name}`)) });
  editDraft(offering.id, { photos: names.map(createLocalPhoto) });

  await uploadDraft(offering.id, context);

  expect(offering.photos).toEqual(names.map((name) => `/photos/${name}`));
});

test('reordering keeps a photo that another phone added', async () => {
  const offering = storeExistingOffering({ photoDetails: ['a', 'b'].map(createServerPhoto) });
  offering.photoDetails.push(createServerPhoto('c'));
  editDraft(offering.id, { photos: [...getDraft(offering.id).values.photos].reverse() });

  await uploadDraft(offering.id, context);

  expect(offering.photos).toEqual(['/photos/b', '/photos/a', '/photos/c']);
});

test('the copy of a draft that was deleted elsewhere keeps its text and the photos on the phone', async () => {
  const { id } = storeExistingOffering({ status: 'draft' });
  editDraft(id, { title: 'My title', photos: [...getDraft(id).values.photos, createLocalPhoto('a.jpg')] });
  server.state.offerings.pop();

  const copy = await copyDraft(getDraft(id));

  expect(copy).toMatchObject({ version: 0, values: { title: 'My title', photos: [{ localKey: 'a.jpg' }] } });
  expect(copy.id).not.toBe(id);
});
