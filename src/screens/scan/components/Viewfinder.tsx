import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { darkColors, type Tone } from '@/constants/theme';

const CORNERS =
  'M2 24V12A10 10 0 0 1 12 2h12M76 2h12a10 10 0 0 1 10 10v12M98 76v12a10 10 0 0 1-10 10H76M24 98H12A10 10 0 0 1 2 88V76';

/** Only a guide: the camera reads a code anywhere in its frame. */
export function Viewfinder({ tone }: { tone: Tone | null }): ReactElement {
  const { height } = useWindowDimensions();
  const size = Math.min(240, height * 0.27);
  return (
    <View aria-hidden style={[styles.frame, { top: height * 0.06 }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={CORNERS} fill="none" stroke={darkColors[tone ?? 'onNight']} strokeWidth={2.4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignSelf: 'center' },
});
