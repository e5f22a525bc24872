import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, type ColorName } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface Props {
  count: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, color = 'dangerFill', style }: Props): ReactElement | null {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <Text variant="pill" color="onFill" numberOfLines={1} allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.full,
  },
});
