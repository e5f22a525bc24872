import { countCodePoints, getInitials, matchesSearch } from './text';

test('a surrogate pair is one code point', () => {
  expect(countCodePoints('a𠮷')).toBe(2);
});

test.each([
  ['Élodie', 'élo'],
  ['Élodie', 'ÉLO'],
  ['Élodie', 'elo'],
  ['Élodie', 'e\u0301lo'],
  ['Søren Strauß', 'strauss soren'],
  ['İpek', 'ipek'],
  ['김민준', '민준'],
  ['O’Neil', "o'neil"],
  ['Hannah', '  '],
])('%s matches the search "%s"', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

test.each(['elodie tom', '.*'])('Élodie does not match the search "%s"', (query) => {
  expect(matchesSearch('Élodie', query)).toBe(false);
});

test.each([
  ['Picos Trails and Tours', 'PT'],
  ['  élan ', 'É'],
  ['𠮷野 Tours', '𠮷T'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
