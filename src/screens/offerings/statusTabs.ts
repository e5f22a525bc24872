import type { Schemas } from '@/lib/api/types';

type Counts = Schemas['OfferingCounts'];

export const STATUS_TABS: Schemas['OfferingStatus'][] = ['published', 'draft', 'paused', 'archived'];

/** Adds the drafts that only this phone has. Until the server's counts are known, no other tab has a count. */
export function addLocalDraftCount(serverCounts: Counts | undefined, localDraftCount: number): Partial<Counts> {
  if (!serverCounts) return localDraftCount > 0 ? { draft: localDraftCount } : {};
  return { ...serverCounts, draft: serverCounts.draft + localDraftCount };
}

export function chooseDefaultTab(counts: Partial<Counts>): Schemas['OfferingStatus'] {
  return STATUS_TABS.find((status) => counts[status]) ?? 'published';
}
