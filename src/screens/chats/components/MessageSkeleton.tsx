import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

const BUBBLE_SHAPES: ViewStyle[] = [
  { width: '70%', height: 60 },
  { width: '60%', height: 40, alignSelf: 'flex-end' },
  { width: '45%', height: 40 },
];

export function MessageSkeleton(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {BUBBLE_SHAPES.map((shape, index) => (
        <View key={index} style={[styles.bubble, shape, { backgroundColor: colors.pressed }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingTop: spacing.xl },
  bubble: { borderRadius: radii.xl },
});
