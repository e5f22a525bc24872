import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

import { Text } from './Text';

const TONES = ['accent', 'info', 'success', 'warning'] as const;

interface Props {
  name: string;
  size?: number;
}

/** A traveler's initial, in a colour that is the same for the name on every screen. */
export function Avatar({ name, size = 40 }: Props): ReactElement {
  const colors = useColors();
  const characters = [...name];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = TONES[checksum % TONES.length] ?? 'accent';
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant={size > 44 ? 'headline' : 'rowTitle'} color={tone} allowFontScaling={false}>
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
