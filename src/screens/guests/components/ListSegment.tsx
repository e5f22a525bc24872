import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

function useSurfaceStyle(): ViewStyle {
  const colors = useColors();
  return { backgroundColor: colors.surface, borderColor: colors.border };
}

/** The top of a card whose rows are separate items of a virtualized list. Its child stands at the right end. */
export function ListHeading({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={[styles.heading, useSurfaceStyle()]}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** One row of the card that a ListHeading opens. */
export function ListSegment({ isLast, children }: PropsWithChildren<{ isLast: boolean }>): ReactElement {
  return <View style={[styles.segment, useSurfaceStyle(), isLast && styles.lastSegment]}>{children}</View>;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  title: { flex: 1 },
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  lastSegment: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
});
