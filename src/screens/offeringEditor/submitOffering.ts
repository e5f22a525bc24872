import { isBlankDraft, type OfferingValues } from '@/lib/drafts/draft';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { getDraft, storeDraftValues, updateDraft } from '@/stores/draftStore';

import { publishOffering } from './queries';
import { findUnmetRequirements, type RequirementMessages } from './requirements';
import { convertToFailure } from './upload/draftFailure';
import { runExclusively, uploadDraft, type UploadContext } from './upload/uploadDraft';

export type SubmitAction = 'saveDraft' | 'saveChanges' | 'addDates' | 'publish';
export type SubmitResult = 'blank' | 'draftSaved' | 'draftQueued' | 'changesSaved' | 'published' | 'conflict';

/** The unmet requirements that stop action before anything is sent. */
export function findBlockingRequirements(
  action: SubmitAction,
  values: OfferingValues,
  { isDraft, hasFutureSession }: { isDraft: boolean; hasFutureSession: boolean },
): RequirementMessages {
  const { sessions, ...content } = findUnmetRequirements(values, hasFutureSession);
  if (!isDraft) return content;
  if (action === 'addDates' && content.durationHours) return { durationHours: content.durationHours };
  if (action !== 'publish') return {};
  // The cache may lack a new session, so the server decides when nothing else is missing.
  return sessions && Object.keys(content).length > 0 ? { ...content, sessions } : content;
}

/** Rejects with the errors that the form shows. A conflict is recorded on the draft instead. */
export async function submitOffering(
  action: SubmitAction,
  draftId: string,
  values: OfferingValues,
  context: UploadContext,
): Promise<SubmitResult> {
  storeDraftValues(draftId, values);
  updateDraft(draftId, { failure: null });
  const canWait = action === 'saveDraft';
  if (canWait && isBlankDraft(getDraft(draftId))) return 'blank';
  if (canWait && !getDraft(draftId).hasUnsentChanges) return 'draftSaved';
  if (canWait && !useConnectivityStore.getState().isOnline) return 'draftQueued';

  try {
    await runExclusively(draftId, () => uploadDraft(draftId, context));
    if (action !== 'publish') return action === 'saveChanges' ? 'changesSaved' : 'draftSaved';
    await publishOffering(context.queryClient, draftId);
    return 'published';
  } catch (error) {
    const failure = convertToFailure(error);
    if (!failure && canWait) return 'draftQueued';
    if (!failure?.isConflict) throw error;
    updateDraft(draftId, { failure });
    return 'conflict';
  }
}
