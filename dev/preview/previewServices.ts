import type { Services } from '@/services/types';

import { fakePushGateway } from './fakePushGateway';
import { createPreviewPermission } from './permissions';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewMap } from './PreviewMap';
import { previewPhotos } from './previewPhotos';
import { PreviewScanner } from './PreviewScanner';

const TOKENS_KEY = 'daymark.preview.tokens';

function downloadFile(fileName: string, blob: Blob): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click();
}

export const previewServices: Services = {
  apiUrl: localStorage.getItem('daymark.preview.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080',
  appVersion: '1.0.0',
  tokenStorage: {
    load: async () => localStorage.getItem(TOKENS_KEY),
    save: async (value) => localStorage.setItem(TOKENS_KEY, value),
    clear: async () => localStorage.removeItem(TOKENS_KEY),
  },
  connectivity: {
    subscribe: (listener) => {
      const controller = new AbortController();
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener('online', reportState, { signal: controller.signal });
      window.addEventListener('offline', reportState, { signal: controller.signal });
      reportState();
      return () => controller.abort();
    },
  },
  camera: { ...createPreviewPermission('camera'), Scanner: PreviewScanner },
  PinMap: PreviewMap,
  location: {
    ...createPreviewPermission('location'),
    getCurrentPosition: async () => ({ lat: 43.1447, lng: -4.8122 }),
  },
  DateTimePicker: PreviewDateTimePicker,
  photos: previewPhotos,
  sharing: {
    shareFile: async ({ fileName, mimeType, content }) =>
      downloadFile(fileName, new Blob([content.slice()], { type: mimeType })),
    // A browser cannot make the PDF, so the preview hands over its HTML source.
    sharePdf: async ({ fileName, html }) => downloadFile(`${fileName}.html`, new Blob([html], { type: 'text/html' })),
    printHtml: async (html) => window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })))?.print(),
    copyText: (text) => navigator.clipboard.writeText(text),
  },
  push: fakePushGateway,
  playHaptic: () => undefined,
  openUrl: async (url) => void window.open(url),
  openSettings: async () => window.alert('On a phone, this opens the settings of Daymark.'),
};
