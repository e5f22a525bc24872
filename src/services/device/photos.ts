import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createId } from '@/lib/createId';
import type { Photos } from '@/services/types';

/** The server's display size; it discards anything beyond. */
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

/** A key is a file name, not a URI: iOS moves the document directory when the app is updated. */
function getPhotoFile(key: string): File {
  return new File(getPhotoDirectory(), key);
}

/** Decoding applies the EXIF orientation, and encoding drops all metadata, including the GPS position. */
async function convertToJpeg(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker's own dimensions can be 0, so the decoded image is measured.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return new File(uri);
  } finally {
    context.release();
  }
}

async function storePhoto(sourceUri: string): Promise<string> {
  const key = `${createId()}.jpg`;
  const jpegFile = await convertToJpeg(sourceUri);
  getPhotoDirectory().create({ idempotent: true });
  await jpegFile.move(getPhotoFile(key));
  return key;
}

async function deletePhoto(key: string): Promise<void> {
  const file = getPhotoFile(key);
  if (file.exists) file.delete();
}

async function pickPhotos(maxCount: number): Promise<string[]> {
  // The system picker runs outside the app, so it needs no photo library permission.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  const keys: string[] = [];
  try {
    // Android's fallback picker ignores selectionLimit. Sequential decoding keeps one full-size bitmap in memory.
    for (const asset of assets?.slice(0, maxCount) ?? []) keys.push(await storePhoto(asset.uri));
  } catch (error) {
    await Promise.all(keys.map(deletePhoto));
    throw error;
  }
  return keys;
}

export const photos: Photos = {
  pickPhotos,
  deletePhoto,
  getUri: (key) => getPhotoFile(key).uri,
  appendToForm: async (form, fieldName, key) => {
    const file = getPhotoFile(key);
    // React Native would report a missing file as a network error, which the app treats as being offline.
    if (!file.exists) throw new Error(`No photo is stored under the key ${key}.`);
    // React Native streams a { uri, name, type } part from disk; the DOM types know only Blob.
    form.append(fieldName, { uri: file.uri, name: key, type: 'image/jpeg' } as unknown as Blob);
  },
};
