import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

interface Props extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a card, so that the rows of a virtualized list look like a RowCard. */
export function CardSegment({ isFirst, isLast, children }: Props): ReactElement {
  const colors = useColors();
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.segment, surface, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const styles = StyleSheet.create({
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
});
