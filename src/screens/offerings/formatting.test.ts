import { createOfferingFixture } from '@test/fixtures';

import { describeAvailability, listMissingRequirements, listOfferingFacts } from './formatting';

const NOW = Date.parse('2027-06-12T07:00:00Z');

test.each([
  [{ nextSessionStartsAt: '2027-06-12T08:00:00Z' }, 'Next: Today, 10:00'],
  [{ nextSessionStartsAt: null, hasBookableSession: false }, 'No dates'],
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

test('each missing requirement is named once', () => {
  const actual = listMissingRequirements([
    { field: 'minGroup', code: 'required' },
    { field: 'maxGroup', code: 'required' },
    { field: 'title', code: 'too_short', limit: 5 },
  ]);

  expect(actual).toEqual(['A smallest and a largest group size', 'A title of at least 5 characters']);
});
