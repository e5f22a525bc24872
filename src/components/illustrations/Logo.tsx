import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/lib/useColors';

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Rect width={40} height={40} rx={10} fill={colors.brand} />
      <Circle cx={27} cy={13} r={4} fill={colors.onFill} />
      <Path d="m6 30 10-17 6.5 10 3.5-4 8 11z" fill={colors.night} />
    </Svg>
  );
}
