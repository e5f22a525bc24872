import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, spacing } from '@/constants/theme';

/** The top of a card whose rows are CardSegments. Its child stands at the right end. */
export function ListHeading({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.gap}>
      <CardSegment isFirst isLast={false}>
        <View style={styles.row}>
          <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
            {title}
          </Text>
          {children}
        </View>
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});
