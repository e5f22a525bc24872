import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import type { Location } from '@/services/types';

import { convertToPermissionStatus } from './permissions';
import { applyTimeout } from './timeout';

const POSITION_TIMEOUT_MS = 15_000;
// An older or coarser position would put the meeting point in another street.
const LAST_POSITION_MAX_AGE_MS = 2 * 60_000;
const LAST_POSITION_ACCURACY_METERS = 100;

async function readPosition(): Promise<LocationObject> {
  try {
    return await applyTimeout(getCurrentPositionAsync({ accuracy: Accuracy.High }), POSITION_TIMEOUT_MS);
  } catch (error) {
    const lastPosition = await getLastKnownPositionAsync({
      maxAge: LAST_POSITION_MAX_AGE_MS,
      requiredAccuracy: LAST_POSITION_ACCURACY_METERS,
    });
    if (!lastPosition) throw error;
    return lastPosition;
  }
}

export const location: Location = {
  getPermission: async () => convertToPermissionStatus(await getForegroundPermissionsAsync()),
  requestPermission: async () => convertToPermissionStatus(await requestForegroundPermissionsAsync()),
  getCurrentPosition: async () => {
    const { coords } = await readPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
