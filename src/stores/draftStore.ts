import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  DRAFT_FORMAT_VERSION,
  isSameJson,
  hasUnsentContent,
  isWaitingDraft,
  parseStoredDrafts,
  type Draft,
  type OfferingValues,
} from '@/lib/drafts/draft';
import type { Photos } from '@/services/types';

import { createAccountStore } from './createAccountStore';

const useDraftStore = createAccountStore<{ drafts: Draft[] }>(
  'drafts',
  DRAFT_FORMAT_VERSION,
  { drafts: [] },
  parseStoredDrafts,
);

/** The drafts that an editor shows. Not persisted: after a restart none is open. */
const useOpenDraftStore = create(() => ({ openIds: [] as string[] }));

export function findDraft(id: string): Draft | undefined {
  return useDraftStore.getState().drafts.find((draft) => draft.id === id);
}

/** Throws if the draft was discarded or its account has signed out, which ends an upload between two requests. */
export function getDraft(id: string): Draft {
  const draft = findDraft(id);
  if (!draft) throw new Error(`draft ${id} is not in the store`);
  return draft;
}

export function useDraft(id: string): Draft | undefined {
  return useDraftStore((state) => state.drafts.find((draft) => draft.id === id));
}

/** Leaves out open drafts, so that a keystroke in the editor re-renders no subscriber. */
export function useClosedDrafts<Item>(select: (drafts: Draft[]) => Item[]): Item[] {
  const { openIds } = useOpenDraftStore();
  return useDraftStore(useShallow(({ drafts }) => select(drafts.filter(({ id }) => !openIds.includes(id)))));
}

/** The drafts with changes that the server does not have yet, newest first. */
export function useWaitingDrafts(): Draft[] {
  return useClosedDrafts((drafts) => drafts.filter(isWaitingDraft));
}

/** The number of offerings with changes that a sign-out would delete. */
export function useUnsentDraftCount(): number {
  return useClosedDrafts((drafts) => drafts.filter(hasUnsentContent)).length;
}

export function isDraftOpen(id: string): boolean {
  return useOpenDraftStore.getState().openIds.includes(id);
}

/** Stores draft and withholds it from the upload queue. Returns the function that hands it over. */
export function openDraft(draft: Draft): () => void {
  useOpenDraftStore.setState(({ openIds }) => ({ openIds: [...openIds, draft.id] }));
  storeDraft(draft);
  return () => useOpenDraftStore.setState(({ openIds }) => ({ openIds: openIds.filter((id) => id !== draft.id) }));
}

export function storeDraft(draft: Draft): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)] }));
}

/** Does nothing if the draft has been deleted. */
export function updateDraft(id: string, changes: Partial<Draft>): void {
  if (!findDraft(id)) return;
  useDraftStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
  }));
}

/** Records an edit. It may have corrected a rejected draft, but cannot resolve a conflict. */
export function storeDraftValues(id: string, values: OfferingValues): void {
  const draft = findDraft(id);
  if (!draft || isSameJson(draft.values, values)) return;
  const addedPhotos = values.photos.filter((photo) => !draft.knownPhotos.some((known) => known.id === photo.id));
  updateDraft(id, {
    values,
    hasUnsentChanges: true,
    knownPhotos: [...draft.knownPhotos, ...addedPhotos],
    failure: draft.failure?.isConflict ? draft.failure : null,
  });
}

/** Deletes the draft, and those of its photo files that no other draft uses. */
export async function deleteDraft(id: string, photos: Photos): Promise<void> {
  const localKeys = findDraft(id)?.knownPhotos.flatMap((photo) => photo.localKey ?? []) ?? [];
  const drafts = useDraftStore.getState().drafts.filter((draft) => draft.id !== id);
  useDraftStore.setState({ drafts });
  const usedKeys = new Set(drafts.flatMap((draft) => draft.knownPhotos.map((photo) => photo.localKey)));
  // A file that cannot be deleted only takes up space, which is no reason to fail a sign-out.
  await Promise.allSettled(localKeys.filter((key) => !usedKeys.has(key)).map((key) => photos.deletePhoto(key)));
}

/** Deletes every draft of the signed-in account, with its photo files. */
export async function clearDrafts(photos: Photos): Promise<void> {
  await Promise.all(useDraftStore.getState().drafts.map((draft) => deleteDraft(draft.id, photos)));
}
