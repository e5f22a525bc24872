import { createOfferingFixture } from '@test/fixtures';

import { parseStoredDrafts } from '@/lib/drafts/draft';

import { convertValuesToContent, createDraftFromOffering } from './offeringValues';
import { findUnmetRequirements } from './requirements';

const draft = createDraftFromOffering(createOfferingFixture());

test('an offering converts to values and back unchanged, zero values included', () => {
  const meetingPoint = { label: 'Null Island', lat: 0, lng: 0 };
  const offering = createOfferingFixture({ meetingPoint, description: '', priceMinor: 1250, durationMin: 95 });

  expect(offering).toMatchObject(convertValuesToContent(createDraftFromOffering(offering).values));
});

test.each([
  [{}, []],
  [{ title: ' Hike ' }, ['title']],
  [{ minGroup: 5, maxGroup: 4 }, ['maxGroup']],
  [{ price: '0,00', meetingPointLabel: ' ' }, ['meetingPointLabel', 'price']],
])('the changes %j leave %j unmet', (changes, expectedFields) => {
  expect(Object.keys(findUnmetRequirements({ ...draft.values, ...changes }, true))).toEqual(expectedFields);
});

test('a damaged stored draft is dropped and the others are kept', () => {
  const damagedDraft = { ...draft, values: { ...draft.values, photos: 'none' } };

  expect(parseStoredDrafts({ drafts: [damagedDraft, null, draft] })).toEqual({ drafts: [draft] });
});

test.each([undefined, null, 'text', { drafts: 1 }])('the stored state %j holds no drafts', (storedState) => {
  expect(parseStoredDrafts(storedState)).toEqual({ drafts: [] });
});
