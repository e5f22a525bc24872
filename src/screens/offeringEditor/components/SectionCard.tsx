import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';

interface Props extends PropsWithChildren {
  title: string;
  accessory?: ReactNode;
}

export function SectionCard({ title, accessory, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
