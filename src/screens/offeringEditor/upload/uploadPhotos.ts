import { ApiError, hasErrorCode } from '@/lib/api/ApiError';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { isSameJson, type Draft } from '@/lib/drafts/draft';
import type { Photos } from '@/services/types';
import { getDraft } from '@/stores/draftStore';
import { setPhotoUploadState } from '@/stores/photoUploadStore';

import { MAX_PHOTO_COUNT } from '../photoList';

type Offering = Schemas['Offering'];

/** A photo takes far longer than the client's default timeout on a weak signal. */
const PHOTO_TIMEOUT_MS = 120_000;

/** Applies the draft's additions, removals and order to the offering's photos. Safe to repeat after any failure. */
export async function uploadPhotos(draft: Draft, initialOffering: Offering, photos: Photos): Promise<Offering> {
  let offering = initialOffering;
  const isStored = (photoId: string): boolean => offering.photoDetails.some(({ id }) => id === photoId);
  const keptIds = draft.values.photos.map(({ id }) => id);
  const removedIds = draft.knownPhotos.map(({ id }) => id).filter((id) => !keptIds.includes(id) && isStored(id));

  // Removals wait until their slot is needed, since a published offering cannot lose its last photo.
  for (const { id, localKey } of draft.values.photos) {
    if (localKey === null || isStored(id)) continue;
    const replacedId = offering.photoDetails.length >= MAX_PHOTO_COUNT ? removedIds.pop() : undefined;
    if (replacedId) await deletePhoto(draft.id, replacedId);
    offering = await addPhoto(draft.id, id, localKey, photos);
  }
  for (const id of removedIds) await deletePhoto(draft.id, id);

  const photoIds = keptIds.filter(isStored);
  const storedIds = offering.photoDetails.map(({ id }) => id);
  if (isSameJson(photoIds, storedIds)) return offering;
  const path = { id: draft.id };
  if (photoIds.length === 0) return callApi('get', '/offerings/{id}', { path });
  return callApi('put', '/offerings/{id}/photo-order', { path, body: { photoIds } });
}

async function deletePhoto(offeringId: string, photoId: string): Promise<void> {
  try {
    await callApi('delete', '/offerings/{id}/photos/{photoId}', { path: { id: offeringId, photoId } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

async function addPhoto(offeringId: string, photoId: string, localKey: string, photos: Photos): Promise<Offering> {
  // Ends the upload of a draft that was discarded in the meantime.
  getDraft(offeringId);
  setPhotoUploadState(photoId, 0);
  try {
    const body = new FormData();
    body.append('photoId', photoId);
    await photos.appendToForm(body, 'file', localKey);
    const offering = await callApi('post', '/offerings/{id}/photos', {
      path: { id: offeringId },
      body,
      // React Native adds the boundary; without this header axios would declare the body URL-encoded.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: PHOTO_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => setPhotoUploadState(photoId, progress),
    });
    setPhotoUploadState(photoId, undefined);
    return offering;
  } catch (error) {
    const isRejected = isFileError(error);
    setPhotoUploadState(photoId, isRejected ? 'rejected' : undefined);
    throw isRejected ? new ApiError('validation_failed', 422, [{ field: 'file', code: 'unsupported_image' }]) : error;
  }
}

/** Whether the phone could not read the file, or the server refused it. */
function isFileError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return true;
  return error.status === 413 || error.fieldErrors.some(({ field }) => field === 'file');
}
