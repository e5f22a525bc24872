function loadDeviceLocale(regionCode: string | null) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'es', regionCode }],
    getCalendars: () => [{}],
  }));
  return jest.requireActual<typeof import('./locale')>('./locale').deviceLocale;
}

// The server refuses a profile whose phoneRegion is not two letters.
test.each([
  ['MX', 'MX'],
  ['419', undefined],
  [null, undefined],
])('the region %s has the country code %s', (regionCode, expected) => {
  expect(loadDeviceLocale(regionCode).countryCode).toBe(expected);
});
