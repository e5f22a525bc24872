import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import type { Draft } from '@/lib/drafts/draft';
import type { ScreenProps } from '@/navigation/types';
import { useProfile } from '@/screens/account/queries';
import { useOffering } from '@/screens/offerings/queries';
import { findDraft } from '@/stores/draftStore';

import { OfferingEditor } from './components/OfferingEditor';
import { createDefaultValues, createDraftFromOffering, createLocalDraft } from './offeringValues';

export function OfferingEditorScreen({ route }: ScreenProps<'OfferingEditor'>): ReactElement {
  const { offeringId } = route.params;
  return offeringId ? <ExistingOfferingEditor offeringId={offeringId} /> : <NewOfferingEditor />;
}

function NewOfferingEditor(): ReactElement {
  const profile = useProfile();
  const [draft] = useState(() => createLocalDraft(createDefaultValues(profile)));
  return <OfferingEditor initialDraft={draft} isNew />;
}

function findChangedDraft(offeringId: string): Draft | undefined {
  const draft = findDraft(offeringId);
  return draft?.hasUnsentChanges ? draft : undefined;
}

/** Starts from the changes that wait on this phone, or else from the server's offering. */
function ExistingOfferingEditor({ offeringId }: { offeringId: string }): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => findChangedDraft(offeringId));
  const query = useOffering(offeringId, { enabled: !draft });
  if (!draft && query.data) setDraft(createDraftFromOffering(query.data));

  if (draft) return <OfferingEditor initialDraft={draft} isNew={false} />;
  return (
    <Screen title={t('editor.editTitle')}>
      <QueryPlaceholder query={query} shapes={['row', 'card', 'photoCard']} />
    </Screen>
  );
}
