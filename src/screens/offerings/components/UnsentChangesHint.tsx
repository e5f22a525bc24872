import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HintCard } from '@/components/HintCard';
import { useClosedDrafts } from '@/stores/draftStore';

/** Says that this phone holds newer content than the server's, which the screen shows. */
export function UnsentChangesHint({ offeringId }: { offeringId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [draft] = useClosedDrafts((drafts) => drafts.filter(({ id }) => id === offeringId));
  if (!draft?.hasUnsentChanges) return null;

  return (
    <HintCard
      icon={Pencil}
      title={t('drafts.unsentChanges.title')}
      message={t('drafts.unsentChanges.message')}
      action={{
        label: t('drafts.unsentChanges.action'),
        onPress: () => navigation.navigate('OfferingEditor', { offeringId }),
      }}
    />
  );
}
