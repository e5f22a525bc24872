import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoViewer } from '@/components/overlays/PhotoViewer';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { resolveApiUrl } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

import { OfferingPhoto } from './OfferingPhoto';
import { PhotoLabel } from './PhotoLabel';

const ASPECT_RATIO = 16 / 9;
/** The screen's padding and the card's border, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.lg + 1);

/** The top of a flush Card: one photo at a time, and the full-screen viewer on a tap. */
export function PhotoGallery({ photos }: { photos: Schemas['Photo'][] }): ReactElement {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - HORIZONTAL_INSET;
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const total = photos.length;

  if (total === 0) return <OfferingPhoto photo={undefined} style={styles.placeholder} />;
  return (
    <>
      <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('offerings.detail.openPhoto', { position: index + 1, total })}
            onPress={() => setViewerIndex(index)}
          >
            <View>
              <OfferingPhoto photo={photo} style={{ width, height: width / ASPECT_RATIO }} />
              {total > 1 && <PhotoLabel text={`${index + 1} / ${total}`} style={styles.counter} />}
            </View>
          </Touchable>
        ))}
      </ScrollView>
      {viewerIndex !== null && (
        <PhotoViewer
          uris={photos.map((photo) => resolveApiUrl(photo.url))}
          initialIndex={viewerIndex}
          onDismiss={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: 110 },
  counter: { right: 0, bottom: 0 },
});
