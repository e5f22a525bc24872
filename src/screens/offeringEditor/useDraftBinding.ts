import { useEffect, useEffectEvent } from 'react';

import type { Schemas } from '@/lib/api/types';
import type { Draft, OfferingValues } from '@/lib/drafts/draft';
import type { ApiForm } from '@/lib/form/useApiForm';
import { useIsOnline } from '@/stores/connectivityStore';
import { findDraft, openDraft, storeDraft, storeDraftValues } from '@/stores/draftStore';

import { offeringSchema } from './formSchema';
import { createDraftFromOffering } from './offeringValues';
import { runExclusively } from './upload/uploadDraft';
import { uploadInBackground, useUploadContext } from './upload/useDraftQueue';

/** A status change does not increment the version. */
function isNewerThanDraft({ version, status }: Schemas['Offering'], draft: Draft): boolean {
  return version > draft.version || (version === draft.version && status !== draft.status);
}

/** Keeps the stored draft equal to the form while the editor is mounted. */
export function useDraftBinding(
  initialDraft: Draft,
  { values, resetForm }: ApiForm<OfferingValues>,
  offering: Schemas['Offering'] | undefined,
): void {
  const { id } = initialDraft;
  const context = useUploadContext();
  const isOnline = useIsOnline();

  useEffect(() => openDraft(initialDraft), [initialDraft]);
  useEffect(() => storeDraftValues(id, values), [id, values]);

  // An editor that was opened from an outdated cache takes the newer version as long as nothing has been typed.
  useEffect(() => {
    const draft = findDraft(id);
    if (!offering || !draft || draft.hasUnsentChanges || !isNewerThanDraft(offering, draft)) return;
    const newerDraft = createDraftFromOffering(offering);
    storeDraft({ ...newerDraft, knownPhotos: [...draft.knownPhotos, ...newerDraft.knownPhotos] });
    resetForm({ values: newerDraft.values });
  }, [id, offering, resetForm]);

  // A draft's photos upload while the partner fills in the rest, so that Publish need not wait for them.
  const localPhotoCount = values.photos.filter((photo) => photo.localKey !== null).length;
  const startUpload = useEffectEvent(() => {
    if (offeringSchema.isValidSync(values)) void runExclusively(id, () => uploadInBackground(id, context));
  });
  useEffect(() => {
    if (isOnline && localPhotoCount > 0) startUpload();
  }, [isOnline, localPhotoCount]);
}
