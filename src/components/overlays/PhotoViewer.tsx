import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

interface Props {
  /** Absolute addresses. */
  uris: string[];
  initialIndex: number;
  onDismiss(): void;
}

/** Shown while it is mounted. */
export function PhotoViewer({ uris, initialIndex, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlatList<string>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const formatPosition = (index: number): string =>
    t('common.photoViewer.position', { number: index + 1, total: uris.length });
  const showPhoto = (index: number): void => listRef.current?.scrollToIndex({ index, animated: isAnimated });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isAnimated ? 'fade' : 'none'}
      aria-label={t('common.photoViewer.title')}
      onRequestClose={onDismiss}
    >
      <StatusBar style="light" />
      <View style={[styles.viewer, { backgroundColor: colors.night }]}>
        <FlatList
          ref={listRef}
          data={uris}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_uris, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item, index }) => (
            <Image
              source={item}
              contentFit="contain"
              accessibilityLabel={formatPosition(index)}
              style={{ width, height }}
            />
          )}
        />
        <IconButton
          variant="overlay"
          icon={X}
          label={t('common.close')}
          onPress={onDismiss}
          style={[styles.close, { top: insets.top + spacing.md }]}
        />
        <View style={[styles.pager, { bottom: insets.bottom + spacing.lg, backgroundColor: colors.nightRaised }]}>
          <IconButton
            variant="overlay"
            icon={ChevronLeft}
            label={t('common.photoViewer.previous')}
            isDisabled={currentIndex <= 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <Text variant="label" color="onNight" isTabular>
            {formatPosition(currentIndex)}
          </Text>
          <IconButton
            variant="overlay"
            icon={ChevronRight}
            label={t('common.photoViewer.next')}
            isDisabled={currentIndex >= uris.length - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  close: { position: 'absolute', right: spacing.lg },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.full,
  },
});
