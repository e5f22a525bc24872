import type { ConfigContext } from 'expo/config';

import createAppConfig from '../app.config';

function createConfig(environment: Record<string, string>): ReturnType<typeof createAppConfig> {
  // Babel redirects EXPO_PUBLIC_ reads to a module that holds this object, so it is mutated, not replaced.
  Object.assign(process.env, environment);
  return createAppConfig({ config: {} } as ConfigContext);
}

afterEach(() => Object.assign(process.env, { NODE_ENV: 'test' }));

test.each(['', 'http://api.daymark.example', 'api.daymark.example', 'https://'])(
  'refuses a release with the API URL "%s"',
  (apiUrl) => {
    expect(() => createConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(`it is "${apiUrl}"`);
  },
);

test.each([
  ['production', 'https://api.daymark.example'],
  ['development', 'http://127.0.0.1:8080'],
])('accepts a %s build with the API URL %s', (mode, apiUrl) => {
  expect(() => createConfig({ NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl })).not.toThrow();
});

test.each([
  ['key', true],
  ['', false],
])('tells the app whether the maps key "%s" is set', (key, expected) => {
  expect(createConfig({ GOOGLE_MAPS_ANDROID_API_KEY: key }).extra).toEqual({ hasAndroidMapsKey: expected });
});
