import { formatTimezone, resolveTimezone } from './timezone';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Europe/Madrid', 'Madrid time'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['Asia/Saigon', 'Saigon time'],
])('%s is labelled "%s"', (timezone, expected) => {
  expect(formatTimezone(timezone)).toBe(expected);
});

test('a zone that the phone does not know is resolved to UTC and labelled so', () => {
  expect(resolveTimezone('Mars/Olympus')).toBe('UTC');
  expect(formatTimezone('Mars/Olympus')).toBe('UTC time');
});

test('a phone that rejects a renamed zone uses its former name and keeps the current label', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timeZone Europe/Kyiv');
    return new DateTimeFormat(locale, options);
  });

  expect(resolveTimezone('Europe/Kyiv')).toBe('Europe/Kiev');
  expect(formatTimezone('Europe/Kyiv')).toBe('Kyiv time');
});
