import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  text: string;
  numberOfLines?: number;
}

/** One fact, such as a date or a meeting point. */
export function IconRow({ icon, text, numberOfLines }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} size={16} />
      </View>
      <Text variant="secondary" color="textSecondary" numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  icon: { paddingTop: 1.5 },
  text: { flexShrink: 1 },
});
