import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

/** A dark pill that stays legible over any photo. */
export function PhotoLabel({ text, style }: { text: string; style: StyleProp<ViewStyle> }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors.scrim }, style]}>
      <Text variant="overline" color="onNight">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    margin: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
});
