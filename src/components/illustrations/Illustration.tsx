import { useId, type ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import type { Colors } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

/** Each subject is drawn in white with a dark outline, in the 200 × 140 frame of the backdrop. */
const SUBJECTS = {
  ticket: (colors) => (
    <G transform="rotate(-8 100 76)">
      <Path d="M62 50h76a6 6 0 0 1 6 6v12a8 8 0 0 0 0 16v12a6 6 0 0 1-6 6H62a6 6 0 0 1-6-6V84a8 8 0 0 0 0-16V56a6 6 0 0 1 6-6z" />
      <Path d="M118 56v40" strokeDasharray="3 6" />
      <Path d="M74 68h30" stroke={colors.action} strokeWidth={5} />
      <Path d="M74 82h20" />
    </G>
  ),
  signpost: (colors) => (
    <>
      <Path d="M100 36v88" strokeWidth={5} />
      <Path d="M72 44h54l12 11-12 11H72z" fill={colors.action} />
      <Path d="M128 74H76L64 85l12 11h52z" />
    </>
  ),
  chat: (colors) => (
    <>
      <Path d="M62 40h46a10 10 0 0 1 10 10v18a10 10 0 0 1-10 10H76L62 90V78a10 10 0 0 1-10-10V50a10 10 0 0 1 10-10z" />
      <Path d="M68 53h34M68 65h20" />
      <Path
        d="M104 70h34a10 10 0 0 1 10 10v12a10 10 0 0 1-10 10v11l-12-11h-22a10 10 0 0 1-10-10V80a10 10 0 0 1 10-10z"
        fill={colors.action}
      />
      <Path d="M110 86h.1M121 86h.1M132 86h.1" stroke={colors.onFill} strokeWidth={5} />
    </>
  ),
  calendar: (colors) => (
    <>
      <Rect x={64} y={42} width={72} height={66} rx={8} />
      <Path d="M64 62V50a8 8 0 0 1 8-8h56a8 8 0 0 1 8 8v12z" fill={colors.action} />
      <Path d="M82 35v13M118 35v13" />
      <Path d="M82 77h.1M100 77h.1M118 77h.1M82 93h.1M100 93h.1" strokeWidth={7} />
    </>
  ),
  guests: (colors) => (
    <>
      <Path d="M98 108v-6a21 21 0 0 1 42 0v6z" fill={colors.action} />
      <Circle cx={119} cy={63} r={11} />
      <Path d="M58 110v-6a26 26 0 0 1 52 0v6z" />
      <Circle cx={84} cy={57} r={14} />
    </>
  ),
  chart: (colors) => (
    <>
      <Rect x={62} y={84} width={20} height={26} rx={4} />
      <Rect x={90} y={66} width={20} height={44} rx={4} />
      <Rect x={118} y={46} width={20} height={64} rx={4} fill={colors.action} />
    </>
  ),
  search: (colors) => (
    <>
      <Path d="m112 86 22 22" strokeWidth={9} />
      <Circle cx={93} cy={67} r={27} />
      <Path d="M78 64a16 16 0 0 1 13-12" stroke={colors.action} strokeWidth={4} fill="none" />
    </>
  ),
  envelope: (colors) => (
    <>
      <Rect x={58} y={50} width={84} height={56} rx={8} />
      <Path d="M62 52h76L100 82z" fill={colors.action} />
    </>
  ),
  offline: (colors) => (
    <>
      <Path d="M72 98a18 18 0 0 1-2-36 27 27 0 0 1 52-2 19 19 0 0 1 6 38z" />
      <Path d="m89 65 18 18m0-18L89 83" stroke={colors.action} strokeWidth={5} />
    </>
  ),
  error: (colors) => (
    <>
      <Path d="M94 42a7 7 0 0 1 12 0l33 56a7 7 0 0 1-6 10H67a7 7 0 0 1-6-10z" />
      <Path d="M100 64v18M100 95v.1" stroke={colors.dangerFill} strokeWidth={6} />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactElement>;

export type IllustrationName = keyof typeof SUBJECTS;

export function Illustration({ name, isSmall }: { name: IllustrationName; isSmall: boolean }): ReactElement {
  const colors = useColors();
  const scale = isSmall ? 0.6 : 1;
  const clipPathId = useId();
  return (
    <Svg aria-hidden width={200 * scale} height={140 * scale} viewBox="0 0 200 140">
      <Defs>
        <ClipPath id={clipPathId}>
          <Rect width={200} height={140} rx={70} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipPathId})`}>
        <Rect width={200} height={140} fill={colors.infoTint} />
        <Circle cx={152} cy={46} r={19} fill={colors.brand} />
        <Path d="m0 108 36-34 44 36 46-14 40-16 34 26v34H0z" fill={colors.brandMuted} />
      </G>
      <G fill={colors.onFill} stroke={colors.night} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        {SUBJECTS[name](colors)}
      </G>
    </Svg>
  );
}
