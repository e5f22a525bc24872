import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Field, useFieldMessage } from '@/components/form/Field';
import { PhotoViewer } from '@/components/overlays/PhotoViewer';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { OfferingValues } from '@/lib/drafts/draft';
import { useIsNarrowScreen } from '@/lib/screenSize';
import { useServices } from '@/services/ServicesContext';
import { showSnackbar } from '@/stores/snackbarStore';

import { createLocalPhoto, getPhotoUri, MAX_PHOTO_COUNT } from '../photoList';
import { AddPhotosTile } from './AddPhotosTile';
import { PhotoActionSheet } from './PhotoActionSheet';
import { PhotoTile } from './PhotoTile';
import { SectionCard } from './SectionCard';

export function PhotosSection(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { values, setValues, setFieldValue } = useFormikContext<OfferingValues>();
  const hasError = useFieldMessage('photos') !== undefined;
  const [isPicking, setIsPicking] = useState(false);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const { photos } = values;
  const isEmpty = photos.length === 0;
  const squareStyle = useIsNarrowScreen() ? styles.largeSquare : styles.square;

  const addPhotos = async (): Promise<void> => {
    setIsPicking(true);
    try {
      const addedPhotos = (await services.photos.pickPhotos(MAX_PHOTO_COUNT - photos.length)).map(createLocalPhoto);
      // Converting takes seconds, in which the partner may have edited the form.
      await setValues((current) => ({ ...current, photos: [...current.photos, ...addedPhotos] }));
    } catch {
      showSnackbar(t('editor.photos.pickFailed'));
    } finally {
      setIsPicking(false);
    }
  };

  return (
    <SectionCard
      title={t('editor.photos.title')}
      accessory={
        <Text variant="caption" color="textSecondary" isTabular>
          {t('editor.photos.count', { count: photos.length, total: MAX_PHOTO_COUNT })}
        </Text>
      }
    >
      <Field name="photos" hint={t('editor.photos.hint')}>
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <Animated.View key={photo.id} layout={LinearTransition} style={[styles.cell, squareStyle]}>
              <PhotoTile photo={photo} index={index} onView={setViewedIndex} onOpenMenu={setMenuIndex} />
            </Animated.View>
          ))}
          {photos.length < MAX_PHOTO_COUNT && (
            <View style={[styles.cell, isEmpty ? styles.wide : squareStyle]}>
              <AddPhotosTile isWide={isEmpty} isBusy={isPicking} hasError={hasError} onPress={addPhotos} />
            </View>
          )}
        </View>
      </Field>
      {menuIndex !== null && (
        <PhotoActionSheet
          photos={photos}
          index={menuIndex}
          onChange={(changedPhotos) => setFieldValue('photos', changedPhotos)}
          onDismiss={() => setMenuIndex(null)}
        />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          uris={photos.map((photo) => getPhotoUri(photo, 'url', services.photos))}
          initialIndex={viewedIndex}
          onDismiss={() => setViewedIndex(null)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  square: { width: '33.33%', aspectRatio: 1 },
  largeSquare: { width: '50%', aspectRatio: 1 },
  wide: { width: '100%', minHeight: 112 },
});
