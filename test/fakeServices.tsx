import { useEffect } from 'react';
import { TextInput, View } from 'react-native';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { PermissionStatus, Services } from '@/services/types';

function createMockPermission(status: PermissionStatus) {
  return { getPermission: jest.fn(async () => status), requestPermission: jest.fn(async () => status) };
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

/** Services whose functions are Jest mocks, and `device`, which plays the phone. */
export function createFakeServices(apiUrl: string, initialTokens: string | null) {
  let storedTokens = initialTokens;
  const connectivity = createEmitter<boolean>();
  const scans = createEmitter<string>();
  const notificationTaps = createEmitter<Schemas['PartnerNotification']>();

  const services = {
    apiUrl,
    appVersion: '1.0.0',
    tokenStorage: {
      load: async () => storedTokens,
      save: async (value) => void (storedTokens = value),
      clear: async () => void (storedTokens = null),
    },
    connectivity: { subscribe: connectivity.subscribe },
    camera: {
      ...createMockPermission('granted'),
      Scanner: function MockScanner({ onCodeScanned, isTorchOn }) {
        useEffect(() => scans.subscribe(onCodeScanned), [onCodeScanned]);
        return <View testID="scanner" aria-label={isTorchOn ? 'torch on' : 'torch off'} />;
      },
    },
    PinMap: (props) => <View testID="map" {...props} />,
    location: {
      ...createMockPermission('granted'),
      getCurrentPosition: jest.fn(async () => ({ lat: 43.14, lng: -4.81 })),
    },
    // Changing the text confirms it.
    DateTimePicker: ({ mode, value, onConfirm }) => (
      <TextInput aria-label={`Pick a ${mode}`} value={value} onChangeText={onConfirm} />
    ),
    photos: {
      pickPhotos: jest.fn(async (): Promise<string[]> => ['photo-1.jpg']),
      getUri: (key) => `file:///photos/${key}`,
      appendToForm: async (form, fieldName, key) => form.append(fieldName, new Blob([key]), key),
      deletePhoto: jest.fn(async () => undefined),
    },
    sharing: { shareFile: jest.fn(), sharePdf: jest.fn(), printHtml: jest.fn(), copyText: jest.fn() },
    push: {
      ...createMockPermission('granted'),
      getDeviceToken: jest.fn(async (): Promise<Schemas['DeviceInput'] | null> => null),
      register: async (token) => void (await callApi('post', '/devices', { body: token })),
      showNotification: jest.fn(async () => undefined),
      dismissNotifications: jest.fn(async () => undefined),
      onNotification: notificationTaps.subscribe,
    },
    playHaptic: jest.fn(),
    openSettings: jest.fn(),
    openUrl: jest.fn(async (): Promise<void> => undefined),
  } satisfies Services;

  return {
    services,
    device: { setConnected: connectivity.emit, scanCode: scans.emit, tapNotification: notificationTaps.emit },
  };
}
