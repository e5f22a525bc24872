import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control beside it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'textSecondary' }: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
