import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, radii, type ColorName } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { background: 'surface', border: 'border', icon: 'textPrimary' },
  primary: { background: 'action', border: 'action', icon: 'onFill' },
  plain: { background: 'transparent', border: 'transparent', icon: 'textSecondary' },
  overlay: { background: 'scrim', border: 'transparent', icon: 'onNight' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isBusy,
  isDisabled,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const palette = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: colors[palette.background], borderColor: colors[palette.border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[palette.icon]} />
      ) : (
        <Icon icon={icon} color={palette.icon} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
  },
  disabled: { opacity: 0.4 },
});
