import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/ApiError';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { isSameJson, type OfferingContent } from '@/lib/drafts/draft';
import { invalidateRoots, OFFERING_ROOTS } from '@/lib/query/queryClient';
import { storeOffering } from '@/screens/offerings/queries';
import type { Photos } from '@/services/types';
import { findDraft, getDraft, updateDraft } from '@/stores/draftStore';

import { offeringSchema } from '../formSchema';
import { convertValuesToContent } from '../offeringValues';
import { uploadPhotos } from './uploadPhotos';

type Offering = Schemas['Offering'];

export interface UploadContext {
  photos: Photos;
  queryClient: QueryClient;
}

const lastTasksByDraftId = new Map<string, Promise<unknown>>();

/** Runs task once the draft's earlier tasks have settled, so that two uploads of one draft never overlap. */
export function runExclusively<Result>(draftId: string, task: () => Promise<Result>): Promise<Result> {
  const result = (lastTasksByDraftId.get(draftId) ?? Promise.resolve()).then(task);
  lastTasksByDraftId.set(draftId, Promise.allSettled([result]));
  return result;
}

/** Brings the server's offering up to the draft's current values. Call it inside runExclusively. */
export async function uploadDraft(draftId: string, { photos, queryClient }: UploadContext): Promise<void> {
  const draft = getDraft(draftId);
  offeringSchema.validateSync(draft.values);
  await replayUnconfirmedContent(draftId);

  const content = convertValuesToContent(draft.values);
  // An unchanged text is not sent, since that would increment the version under another phone's editor.
  const offering = isSameJson(content, getDraft(draftId).savedContent)
    ? await callApi('get', '/offerings/{id}', { path: { id: draftId } })
    : await putContent(draftId, content);
  try {
    storeOffering(queryClient, await uploadPhotos(draft, offering, photos));
    updateDraft(draftId, { hasUnsentChanges: findDraft(draftId)?.values !== draft.values, failure: null });
  } finally {
    void invalidateRoots(queryClient, OFFERING_ROOTS);
  }
}

/**
 * The server answers an identical repeat with the current version, whether or not the first request arrived.
 * Later edits would otherwise conflict with the phone's own save.
 */
async function replayUnconfirmedContent(draftId: string): Promise<void> {
  const { unconfirmedContent } = getDraft(draftId);
  if (!unconfirmedContent) return;
  try {
    await putContent(draftId, unconfirmedContent);
  } catch (error) {
    // Refused content was never stored, and the current values may have corrected it.
    if (!hasErrorCode(error, 'validation_failed', 'has_active_bookings')) throw error;
  }
}

async function putContent(draftId: string, content: OfferingContent): Promise<Offering> {
  const body = { ...content, version: getDraft(draftId).version };
  updateDraft(draftId, { unconfirmedContent: content });
  const offering = await callApi('put', '/offerings/{id}', { path: { id: draftId }, body });
  updateDraft(draftId, { version: offering.version, savedContent: content, unconfirmedContent: null });
  return offering;
}
