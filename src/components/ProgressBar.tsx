import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type ColorName } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

interface Props {
  value: number;
  total: number;
  color?: ColorName;
}

/** Decorative: the figures stand beside it as text. */
export function ProgressBar({ value, total, color = 'action' }: Props): ReactElement {
  const colors = useColors();
  const percentage = total === 0 ? 0 : Math.min(100, (value / total) * 100);
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.neutralTint }]}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full },
});
