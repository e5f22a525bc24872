import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/constants/theme';

import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, action }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes back the height that the link's touch target adds.
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TARGET_SIZE, marginVertical: -6 },
  title: { flex: 1 },
});
