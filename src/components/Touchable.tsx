import type { ComponentProps, ReactElement } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useColors } from '@/lib/useColors';

/** Anything that can be tapped, with the platform's pressed feedback. Takes exactly one child. */
export function Touchable(props: ComponentProps<typeof TouchableRipple>): ReactElement {
  const colors = useColors();
  return (
    <TouchableRipple role="button" borderless rippleColor={colors.pressed} underlayColor={colors.pressed} {...props} />
  );
}
