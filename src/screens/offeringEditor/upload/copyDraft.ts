import { hasErrorCode } from '@/lib/api/ApiError';
import { callApi } from '@/lib/api/client';
import type { Draft, DraftPhoto } from '@/lib/drafts/draft';

import { createDraftFromOffering, createLocalDraft } from '../offeringValues';
import { createLocalPhoto } from '../photoList';

/** A new draft with the values of draft. The offering that it conflicted with stays as it is. */
export async function copyDraft(draft: Draft): Promise<Draft> {
  const { values } = draft;
  const hasServerPhotos = values.photos.some((photo) => photo.localKey === null);
  const duplicate = hasServerPhotos ? await duplicateOffering(draft.id) : null;
  const photos = values.photos.flatMap(({ id, localKey }) =>
    localKey === null ? (duplicate?.copiesByPhotoId.get(id) ?? []) : createLocalPhoto(localKey),
  );
  if (!duplicate) return createLocalDraft({ ...values, photos });

  const knownPhotos = [...duplicate.draft.knownPhotos, ...photos.filter((photo) => photo.localKey !== null)];
  return { ...duplicate.draft, values: { ...values, photos }, knownPhotos, hasUnsentChanges: true };
}

/** Only the server can copy photos that are not on the phone. Returns null if the offering has been deleted. */
async function duplicateOffering(
  id: string,
): Promise<{ draft: Draft; copiesByPhotoId: Map<string, DraftPhoto | undefined> } | null> {
  try {
    const source = await callApi('get', '/offerings/{id}', { path: { id } });
    const draft = createDraftFromOffering(await callApi('post', '/offerings/{id}/duplicate', { path: { id } }));
    const copiesByPhotoId = new Map(source.photoDetails.map((photo, index) => [photo.id, draft.values.photos[index]]));
    return { draft, copiesByPhotoId };
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}
