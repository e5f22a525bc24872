import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

import { Text } from './Text';

interface Props extends PropsWithChildren {
  /** A small uppercase heading. */
  heading?: string;
  /** No padding or gap, for rows and photos that reach the edge. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ heading, isFlush, style, children }: Props): ReactElement {
  const colors = useColors();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  };
  return (
    <View style={[styles.card, surface, !isFlush && styles.padded, style]}>
      {heading && (
        <Text role="heading" variant="overline" color="textSecondary" style={isFlush && styles.flushHeading}>
          {heading}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  flushHeading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
