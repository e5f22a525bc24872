import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import type { Draft } from '@/lib/drafts/draft';
import { useServices } from '@/services/ServicesContext';
import { useIsOnline } from '@/stores/connectivityStore';
import { deleteDraft } from '@/stores/draftStore';

import { getPhotoUri } from '../photoList';
import { DiscardDraftDialog } from './DiscardDraftDialog';

/** A draft whose latest changes are only on this phone. */
export function WaitingDraftCard({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos } = useServices();
  const isOnline = useIsOnline();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const title = draft.values.title.trim() || t('drafts.untitled');
  const [cover] = draft.values.photos;

  return (
    <Card isFlush>
      <Touchable onPress={() => navigation.navigate('OfferingEditor', { offeringId: draft.id })}>
        <View style={styles.content}>
          <View style={styles.row}>
            <View>
              <Thumbnail url={null} />
              {cover && (
                <Image source={getPhotoUri(cover, 'thumbnailUrl', photos)} accessibilityLabel="" style={styles.cover} />
              )}
            </View>
            <View style={styles.texts}>
              <Text variant="rowTitle" numberOfLines={2}>
                {title}
              </Text>
              {draft.failure ? (
                <Pill tone="danger" icon={CircleAlert} label={t('drafts.rejected')} />
              ) : (
                <Pill tone="warning" icon={CloudUpload} label={t('drafts.waiting')} />
              )}
            </View>
          </View>
          <Text variant="caption" color={draft.failure ? 'danger' : 'textSecondary'}>
            {draft.failure?.message ?? t(isOnline ? 'drafts.waitingOnline' : 'drafts.waitingOffline')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('drafts.discard.label', { title })}
        onPress={() => setIsDiscarding(true)}
        style={styles.discard}
      />
      {isDiscarding && (
        <DiscardDraftDialog
          draft={draft}
          onConfirm={() => {
            setIsDiscarding(false);
            void deleteDraft(draft.id, photos);
          }}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.xxl },
  cover: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.md },
  texts: { flex: 1, alignItems: 'flex-start', gap: 6 },
  discard: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});
