import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Services } from '@/services/types';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { playHaptic } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { location } from './location';
import { photos } from './photos';
import { PinMap } from './PinMap';
import { createPushGateway } from './pushGateway';
import { createSharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string | undefined): Services {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built.');
  const isIos = Platform.OS === 'ios';
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    tokenStorage,
    connectivity: createConnectivity(apiUrl),
    camera,
    // Apple Maps needs no key. Google Maps crashes the app when it mounts without one.
    PinMap: isIos || Constants.expoConfig?.extra?.hasAndroidMapsKey ? PinMap : null,
    location,
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
    photos,
    sharing: createSharing(),
    push: createPushGateway(),
    playHaptic,
    openSettings,
    openUrl: async (url) => void (await openURL(url)),
  };
}
