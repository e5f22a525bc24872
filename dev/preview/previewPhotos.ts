import { createId } from '@/lib/createId';
import type { Photos } from '@/services/types';

/** Small enough that several photos fit in localStorage. */
const MAX_EDGE_PIXELS = 900;

function chooseFiles(): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', multiple: true });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function storePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width * scale,
    height: bitmap.height * scale,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const key = `daymark.preview.photo.${createId()}`;
  localStorage.setItem(key, canvas.toDataURL('image/jpeg', 0.8));
  return key;
}

export const previewPhotos: Photos = {
  pickPhotos: async (maxCount) => Promise.all((await chooseFiles()).slice(0, maxCount).map(storePhoto)),
  getUri: (key) => localStorage.getItem(key) ?? '',
  appendToForm: async (form, fieldName, key) => {
    const response = await fetch(previewPhotos.getUri(key));
    form.append(fieldName, await response.blob(), 'photo.jpg');
  },
  deletePhoto: async (key) => localStorage.removeItem(key),
};
