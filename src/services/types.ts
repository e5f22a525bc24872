import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Schemas } from '@/lib/api/types';

type Unsubscribe = () => void;

/** `undetermined` can still be requested; `denied` can only be changed in the phone's settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface TokenStorage {
  load(): Promise<string | null>;
  save(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state, then each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ScannerProps {
  isTorchOn: boolean;
  /** Fires many times a second while a code is in view. */
  onCodeScanned(code: string): void;
}

export interface Camera extends Permission {
  /** Fills its parent. The camera runs while this is mounted. */
  Scanner: ComponentType<ScannerProps>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PinMapProps {
  pin: Coordinates;
  /** Makes the map interactive: a tap or a drag moves the pin. */
  onPinChange?(pin: Coordinates): void;
  accessibilityLabel: string;
  style: StyleProp<ViewStyle>;
}

export interface Location extends Permission {
  getCurrentPosition(): Promise<Coordinates>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** Wall-clock text with no zone: `2027-06-15` or `10:00`. */
  value: string;
  minimumDate?: string;
  onConfirm(value: string): void;
  onDismiss(): void;
}

export interface Photos {
  /**
   * Lets the partner choose up to maxCount photos, and stores them as downsized JPEGs that outlive an app restart.
   * Resolves to their keys, or to an empty list if the partner cancels.
   */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** The address under which an image component can show a stored photo. */
  getUri(key: string): string;
  appendToForm(form: FormData, fieldName: string, key: string): Promise<void>;
  /** Succeeds if the photo is already gone. */
  deletePhoto(key: string): Promise<void>;
}

export interface Sharing {
  shareFile(file: { fileName: string; mimeType: 'text/csv' | 'application/json'; content: Uint8Array }): Promise<void>;
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  printHtml(html: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface LocalNotification {
  title: string;
  body: string;
  data: Schemas['PartnerNotification'];
}

export interface PushGateway extends Permission {
  /** Null where the build or the phone has no push service, which is a normal state. */
  getDeviceToken(): Promise<Schemas['DeviceInput'] | null>;
  /** Stores the token with the server. */
  register(token: Schemas['DeviceInput']): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Reports each tapped notification, including the one that started the app. */
  onNotification(handler: (data: Schemas['PartnerNotification']) => void): Unsubscribe;
}

/** Everything that needs a phone. The entry point hands it to `App`. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  camera: Camera;
  /** Null in an Android build without a maps key. */
  PinMap: ComponentType<PinMapProps> | null;
  location: Location;
  /** Shown while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  photos: Photos;
  sharing: Sharing;
  push: PushGateway;
  playHaptic(feedback: 'success' | 'warning' | 'error'): void;
  openSettings(): Promise<void>;
  /** Rejects if no app on the phone handles the scheme of url. */
  openUrl(url: string): Promise<void>;
}
