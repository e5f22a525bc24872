import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** A `radio` or a `checkbox` announces isSelected. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled,
  icon,
  trailingIcon,
  accessibilityLabel,
}: Props): ReactElement {
  const colors = useColors();
  const textColor = isSelected ? 'textPrimary' : 'textSecondary';
  const surface = isSelected
    ? { backgroundColor: colors.brandTint, borderColor: colors.brand }
    : { backgroundColor: colors.surface, borderColor: colors.inputBorder };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, surface, isDisabled && styles.disabled]}
    >
      <View style={styles.content}>
        {icon && <Icon icon={icon} size={16} color={textColor} />}
        <Text variant="label" color={textColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={textColor} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipBar({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
  },
  disabled: { opacity: 0.5 },
  content: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
