import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photos } from './photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const photoDirectory = new Directory(Paths.document, 'photos');
const resize = jest.fn();

/** Makes the picker return one asset for each decoded size; null is a file that cannot be decoded. */
function mockSelection(...sizes: ({ width: number; height: number } | null)[]): void {
  const assets = sizes.map((_size, index) => ({ uri: `file:///picked/${index}.heic`, width: 0, height: 0 }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  (ImageManipulator.manipulate as jest.Mock).mockImplementation((sourceUri: string) => {
    const size = sizes[assets.findIndex(({ uri }) => uri === sourceUri)];
    const saveAsync = async ({ format }: { format: string }) => {
      const file = new File(Paths.cache, 'rendered');
      file.write(`${format} of ${sourceUri}`);
      return { uri: file.uri };
    };
    const renderAsync = async () => {
      if (!size) throw new Error('Could not load the image');
      return { ...size, saveAsync, release: jest.fn() };
    };
    return { renderAsync, resize, release: jest.fn() };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  if (photoDirectory.exists) photoDirectory.delete();
});

test('stores a JPEG in the document directory under a key with no path', async () => {
  mockSelection({ width: 800, height: 600 });
  const [key = ''] = await photos.pickPhotos(10);
  expect(key).toMatch(/^[\w-]+\.jpg$/);
  expect(photos.getUri(key)).toBe(`${Paths.document.uri}photos/${key}`);
  expect(await new File(photos.getUri(key)).text()).toBe('jpeg of file:///picked/0.heic');
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 900, []],
])('limits the longer side of a %i × %i photo', async (width, height, expectedCalls) => {
  mockSelection({ width, height });
  await photos.pickPhotos(1);
  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('stores at most maxCount photos', async () => {
  mockSelection(...Array(3).fill({ width: 800, height: 600 }));
  expect(await photos.pickPhotos(2)).toHaveLength(2);
  expect(photoDirectory.list()).toHaveLength(2);
});

test('returns no keys if the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pickPhotos(10)).toEqual([]);
});

test('stores nothing if one photo cannot be decoded', async () => {
  mockSelection({ width: 800, height: 600 }, null);
  await expect(photos.pickPhotos(10)).rejects.toThrow('Could not load the image');
  expect(photoDirectory.list()).toEqual([]);
});

test('appends a photo as a file part', async () => {
  mockSelection({ width: 800, height: 600 });
  const [key = ''] = await photos.pickPhotos(1);
  const append = jest.fn();
  await photos.appendToForm({ append } as unknown as FormData, 'file', key);
  expect(append).toHaveBeenCalledWith('file', { uri: photos.getUri(key), name: key, type: 'image/jpeg' });
});

test('refuses to append a missing photo', async () => {
  await expect(photos.appendToForm(new FormData(), 'file', 'missing.jpg')).rejects.toThrow('missing.jpg');
});

test('deletes a photo idempotently', async () => {
  mockSelection({ width: 800, height: 600 });
  const [key = ''] = await photos.pickPhotos(1);
  await photos.deletePhoto(key);
  await photos.deletePhoto(key);
  expect(photoDirectory.list()).toEqual([]);
});
