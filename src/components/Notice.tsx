import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** A tinted message inside the content. */
export function Notice({ tone, message, icon = CircleAlert, action }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} size={18} color={tone} />
      <Text role={tone === 'danger' ? 'alert' : undefined} variant="secondary" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
