import { createOfferingFixture } from '@test/fixtures';

import { describeAvailability, listOfferingFacts } from './formatting';

const NOW = Date.parse('2027-06-12T07:00:00Z');

test.each([
  [{ nextSessionStartsAt: '2027-06-12T08:00:00Z' }, 'Next: Today, 10:00'],
  [{ nextSessionStartsAt: null, hasBookableSession: false }, 'No sessions'],
  [{ hasBookableSession: false }, 'Nothing to book'],
  [{ status: 'archived' as const }, undefined],
])('the availability of %j reads %s', (overrides, expectedLabel) => {
  expect(describeAvailability(createOfferingFixture(overrides), NOW)?.label).toBe(expectedLabel);
});

test('a draft’s empty fields read "Not set"', () => {
  const draft = createOfferingFixture({ category: '', durationMin: 0, maxGroup: 0, languages: [] });

  const unsetFacts = listOfferingFacts(draft).filter(({ value }) => value === 'Not set');

  expect(unsetFacts.map(({ label }) => label)).toEqual(['Category', 'Duration', 'Group size', 'Languages']);
});
