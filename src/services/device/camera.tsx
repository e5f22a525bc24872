import { CameraView, Camera as ExpoCamera, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ScannerProps } from '@/services/types';

import { convertToPermissionStatus } from './permissions';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function Scanner({ isTorchOn, onCodeScanned }: ScannerProps): ReactElement {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onCodeScanned(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => convertToPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => convertToPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
  Scanner,
};
