import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing, type ColorName } from '@/constants/theme';
import { useColors } from '@/lib/useColors';
import { useIsOnline } from '@/stores/connectivityStore';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'action', border: 'action', text: 'onFill' },
  secondary: { background: 'surface', border: 'inputBorder', text: 'textPrimary' },
  tonal: { background: 'infoTint', border: 'infoTint', text: 'info' },
  danger: { background: 'dangerFill', border: 'dangerFill', text: 'onFill' },
  dangerOutline: { background: 'surface', border: 'inputBorder', text: 'danger' },
  link: { background: 'transparent', border: 'transparent', text: 'link' },
  disabled: { background: 'neutralTint', border: 'neutralTint', text: 'textSecondary' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface Props {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Set on every button that writes to the server: it is disabled while offline. */
  requiresConnection?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy = false,
  isDisabled,
  requiresConnection = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresConnection && !isOnline);
  const isLink = variant === 'link';
  const palette = VARIANTS[isUnavailable && !isLink ? 'disabled' : variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isUnavailable || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        (isCompact || isLink) && styles.compact,
        { backgroundColor: colors[palette.background], borderColor: colors[palette.border] },
        style,
      ]}
    >
      <View style={[styles.content, isLink && styles.linkContent, isUnavailable && styles.unavailable]}>
        {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[palette.text]} />}
        {!isBusy && icon && <Icon icon={icon} size={18} color={palette.text} />}
        <Text variant={isLink ? 'label' : 'button'} color={palette.text} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TARGET_SIZE },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  linkContent: { paddingHorizontal: 0, gap: spacing.xs },
  unavailable: { opacity: 0.7 },
  label: { flexShrink: 1, textAlign: 'center' },
});
