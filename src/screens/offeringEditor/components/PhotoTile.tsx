import { Image } from 'expo-image';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import type { DraftPhoto } from '@/lib/drafts/draft';
import { useColors } from '@/lib/useColors';
import { useServices } from '@/services/ServicesContext';
import { usePhotoUploadState } from '@/stores/photoUploadStore';

import { getPhotoUri } from '../photoList';

interface Props {
  photo: DraftPhoto;
  index: number;
  onView(index: number): void;
  onOpenMenu(index: number): void;
}

export const PhotoTile = memo(function PhotoTile({ photo, index, onView, onOpenMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { photos } = useServices();
  const uploadState = usePhotoUploadState(photo.id);
  const number = index + 1;
  const isRejected = uploadState === 'rejected';

  return (
    <View style={[styles.tile, { backgroundColor: colors.neutralTint }]}>
      <Touchable aria-label={t('editor.photos.view', { number })} onPress={() => onView(index)} style={styles.fill}>
        <Image source={getPhotoUri(photo, 'thumbnailUrl', photos)} accessibilityLabel="" style={styles.fill} />
      </Touchable>
      {(isRejected || (index === 0 && uploadState === undefined)) && (
        <View style={[styles.badge, { backgroundColor: isRejected ? colors.dangerFill : colors.brand }]}>
          <Text variant="pill" color={isRejected ? 'onFill' : 'night'} maxFontSizeMultiplier={1.25}>
            {t(isRejected ? 'editor.photos.rejected' : 'editor.photos.cover')}
          </Text>
        </View>
      )}
      {typeof uploadState === 'number' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('editor.photos.uploading', { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(uploadState * 100)}
          style={[StyleSheet.absoluteFill, styles.progress, { backgroundColor: colors.scrim }]}
        >
          <Text variant="pill" color="onNight" isTabular maxFontSizeMultiplier={1.25}>
            {t('editor.photos.progress', { share: uploadState })}
          </Text>
          <ProgressBar value={uploadState} total={1} color="brand" />
        </View>
      )}
      <Touchable
        aria-label={t('editor.photos.options', { number })}
        onPress={() => onOpenMenu(index)}
        style={styles.menuButton}
      >
        <View style={[styles.menuCircle, { backgroundColor: colors.scrim }]}>
          <Icon icon={Ellipsis} size={18} color="onNight" />
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.md, overflow: 'hidden' },
  fill: { flex: 1 },
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    pointerEvents: 'none',
  },
  progress: { justifyContent: 'flex-end', gap: spacing.xs, padding: spacing.sm },
  menuButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  menuCircle: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
