import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createSharing } from './sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV = { fileName: 'guests.csv', mimeType: 'text/csv', content: new TextEncoder().encode('Ana') } as const;

let shared: { file: File; text: string; mimeType?: string };

beforeEach(() => {
  jest.mocked(shareAsync).mockImplementation(async (uri, options) => {
    const file = new File(uri);
    shared = { file, text: await file.text(), mimeType: options?.mimeType };
  });
});

test('shares the content under its file name and type', async () => {
  await createSharing().shareFile(CSV);
  expect([shared.file.name, shared.text, shared.mimeType]).toEqual(['guests.csv', 'Ana', 'text/csv']);
});

test('replaces path and URI delimiters in a file name', async () => {
  await createSharing().shareFile({ ...CSV, fileName: 'Hike #1 / 50%?.csv' });
  expect(shared.file.name).toBe('Hike-1-50-.csv');
});

test('moves a generated PDF to its file name', async () => {
  const generatedFile = new File(Paths.cache, 'random.pdf');
  generatedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: generatedFile.uri, numberOfPages: 1 });
  await createSharing().sharePdf({ fileName: 'guests.pdf', html: '<p>Ana</p>' });
  expect([shared.file.name, shared.text, shared.mimeType]).toEqual(['guests.pdf', '%PDF', 'application/pdf']);
  expect(generatedFile.exists).toBe(false);
});

test('keeps the file after the share sheet closes only on Android', async () => {
  await createSharing().shareFile(CSV);
  expect(shared.file.exists).toBe(Platform.OS === 'android');
});

test('deletes the previous export at the next export', async () => {
  const sharing = createSharing();
  await sharing.shareFile(CSV);
  const previousFile = shared.file;
  await sharing.shareFile({ ...CSV, fileName: 'earnings.csv' });
  expect(previousFile.exists).toBe(false);
});

test('deletes the previous export at app start', async () => {
  await createSharing().shareFile(CSV);
  createSharing();
  expect(shared.file.exists).toBe(false);
});

test('resolves if the print dialog is cancelled', async () => {
  const error = Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValue(error);
  await expect(createSharing().printHtml('<p>Ana</p>')).resolves.toBeUndefined();
});

test('rejects if printing fails', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('Printing job encountered an error'));
  await expect(createSharing().printHtml('<p>Ana</p>')).rejects.toThrow('Printing job');
});
