import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, tone = 'neutral', size = 40 }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
