import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { camera } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined', granted: false, canAskAgain: true }),
    requestCameraPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: false }),
  },
}));

test('reports the text of a QR code', () => {
  const onCodeScanned = jest.fn();
  render(<camera.Scanner isTorchOn={false} onCodeScanned={onCodeScanned} />);
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: 'ticket' });
  expect(onCodeScanned).toHaveBeenCalledWith('ticket');
});

test('scans only QR codes, with the torch as requested', () => {
  render(<camera.Scanner isTorchOn onCodeScanned={jest.fn()} />);
  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('prompts only in requestPermission', async () => {
  expect(await camera.getPermission()).toBe('undetermined');
  expect(await camera.requestPermission()).toBe('denied');
});
