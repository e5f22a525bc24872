import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json what depends on the build environment. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // Expo CLI sets NODE_ENV to production whenever it bundles a release.
  if (process.env.NODE_ENV === 'production') assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL ?? '');

  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}

function assertHttpsApiUrl(apiUrl: string): void {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`A release build requires EXPO_PUBLIC_API_URL to be an https:// URL; it is "${apiUrl}".`);
  }
}
