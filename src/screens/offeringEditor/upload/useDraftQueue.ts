import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { hasUnsentContent, isWaitingDraft } from '@/lib/drafts/draft';
import { useServices } from '@/services/ServicesContext';
import { useConnectivityStore, useIsOnline } from '@/stores/connectivityStore';
import { deleteDraft, findDraft, isDraftOpen, updateDraft, useClosedDrafts } from '@/stores/draftStore';

import { convertToFailure } from './draftFailure';
import { runExclusively, uploadDraft, type UploadContext } from './uploadDraft';

/** After a server error. A lost connection is retried as soon as it is back. */
const RETRY_INTERVAL_MS = 30_000;

export function useUploadContext(): UploadContext {
  const { photos } = useServices();
  const queryClient = useQueryClient();
  return useMemo(() => ({ photos, queryClient }), [photos, queryClient]);
}

/** Uploads a waiting draft if it can, and records a refusal on it. Never rejects. */
export async function uploadInBackground(draftId: string, context: UploadContext): Promise<void> {
  const draft = findDraft(draftId);
  if (!draft || !isWaitingDraft(draft) || draft.failure || !useConnectivityStore.getState().isOnline) return;
  try {
    await uploadDraft(draftId, context);
  } catch (error) {
    const failure = convertToFailure(error);
    // An edit during the upload may already have corrected what was refused.
    if (failure?.isConflict || findDraft(draftId)?.values === draft.values) updateDraft(draftId, { failure });
  }
}

async function processDraft(draftId: string, context: UploadContext): Promise<void> {
  if (!isDraftOpen(draftId)) await uploadInBackground(draftId, context);
  const draft = findDraft(draftId);
  if (draft && !hasUnsentContent(draft) && !isDraftOpen(draftId)) await deleteDraft(draftId, context.photos);
}

/** Uploads each draft that no editor shows, independently of the others, then removes it from the phone. */
export function useDraftQueue(): void {
  const context = useUploadContext();
  const isOnline = useIsOnline();
  const queuedIds = useClosedDrafts((drafts) =>
    drafts.filter((draft) => !hasUnsentContent(draft) || (isWaitingDraft(draft) && !draft.failure)).map(({ id }) => id),
  );

  useEffect(() => {
    if (queuedIds.length === 0) return;
    const processQueue = (): void =>
      queuedIds.forEach((id) => void runExclusively(id, () => processDraft(id, context)));
    processQueue();
    const timer = setInterval(processQueue, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [context, isOnline, queuedIds]);
}
