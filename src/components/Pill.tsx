import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Pill({ label, tone, icon }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="pill" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
