import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label on the left and its figure on the right. */
export function ValueRow({ label, value, isTotal }: Props): ReactElement {
  const variant = isTotal ? 'button' : 'body';
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} color={isTotal ? 'textPrimary' : 'textSecondary'} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} isTabular style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  label: { flexShrink: 1 },
  value: { maxWidth: '65%', textAlign: 'right' },
});
