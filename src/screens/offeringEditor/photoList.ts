import { resolveApiUrl } from '@/lib/api/client';
import { limits } from '@/lib/api/limits.gen';
import { createId } from '@/lib/createId';
import type { DraftPhoto } from '@/lib/drafts/draft';
import type { Photos } from '@/services/types';

export const MAX_PHOTO_COUNT = limits.PhotoOrderInput.photoIds.maxItems;

export function createLocalPhoto(localKey: string): DraftPhoto {
  return { id: createId(), localKey, url: '', thumbnailUrl: '' };
}

export function getPhotoUri(photo: DraftPhoto, size: 'url' | 'thumbnailUrl', photos: Photos): string {
  return photo.localKey === null ? resolveApiUrl(photo[size]) : photos.getUri(photo.localKey);
}

export function movePhoto(photos: DraftPhoto[], sourceIndex: number, targetIndex: number): DraftPhoto[] {
  const reordered = [...photos];
  reordered.splice(targetIndex, 0, ...reordered.splice(sourceIndex, 1));
  return reordered;
}
