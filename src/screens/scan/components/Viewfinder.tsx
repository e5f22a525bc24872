import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { darkColors, type Tone } from '@/constants/theme';

const CORNERS =
  'M2 24V12A10 10 0 0 1 12 2h12M76 2h12a10 10 0 0 1 10 10v12M98 76v12a10 10 0 0 1-10 10H76M24 98H12A10 10 0 0 1 2 88V76';

/** Shrinks to the room that the result card leaves. Only a guide: the camera reads a code anywhere in its frame. */
export function Viewfinder({ tone }: { tone: Tone | null }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.area}>
      <View aria-hidden style={[styles.frame, { marginTop: height * 0.04 }]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNERS}
            fill="none"
            stroke={darkColors[tone ?? 'onNight']}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  frame: { flex: 1, maxHeight: 240 },
});
