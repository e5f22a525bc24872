import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { getInitials } from '@/lib/text';
import { useColors } from '@/lib/useColors';

import { Text } from './Text';

export function BusinessAvatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: colors.inverseSurface }]}>
      <Text variant={size > 44 ? 'headline' : 'button'} color="onNight" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
