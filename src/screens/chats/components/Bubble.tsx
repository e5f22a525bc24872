import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { radii, spacing, type ColorName } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

const VARIANTS = {
  traveler: { background: 'surface', border: 'border', text: 'textPrimary' },
  partner: { background: 'action', border: 'action', text: 'onFill' },
  failed: { background: 'dangerTint', border: 'danger', text: 'textPrimary' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface Props {
  variant: keyof typeof VARIANTS;
  text: string;
  caption?: string;
}

export function Bubble({ variant, text, caption }: Props): ReactElement {
  const colors = useColors();
  const palette = VARIANTS[variant];
  const isOwn = variant !== 'traveler';
  const surface = { backgroundColor: colors[palette.background], borderColor: colors[palette.border] };
  return (
    <View style={isOwn ? styles.ownRow : styles.travelerRow}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.travelerBubble, surface]}>
        <Text selectable color={palette.text}>
          {text}
        </Text>
      </View>
      {!!caption && (
        <Text variant="caption" color="textSecondary" isTabular style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  travelerRow: { alignItems: 'flex-start' },
  ownRow: { alignItems: 'flex-end' },
  bubble: { maxWidth: '84%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: radii.xl, borderWidth: 1 },
  travelerBubble: { borderBottomLeftRadius: spacing.xs },
  ownBubble: { borderBottomRightRadius: spacing.xs },
  caption: { paddingHorizontal: 6, paddingTop: 2, fontSize: 12 },
});
