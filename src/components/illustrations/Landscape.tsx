import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/lib/useColors';

interface Props {
  scene: 'day' | 'night';
  height: number;
}

/** The brand's mountains and sun, as wide as its parent. */
export function Landscape({ scene, height }: Props): ReactElement {
  const colors = useColors();
  const [sky, farRidge, nearRidge] =
    scene === 'day'
      ? [colors.brandTint, colors.brandMuted, colors.night]
      : [colors.night, colors.nightMuted, colors.nightRaised];
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 360 130" preserveAspectRatio="xMidYMax slice">
      <Rect width={360} height={130} fill={sky} />
      <Circle cx={266} cy={66} r={37} fill={colors.brand} />
      <Path d="M0 96 64 46l48 40 48-26 66 50 72-32 62 28v24H0z" fill={farRidge} />
      <Path d="m0 120 100-38 84 30 82-14 94 24v8H0z" fill={nearRidge} />
    </Svg>
  );
}
