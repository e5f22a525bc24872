import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useIsNarrowScreen } from '@/lib/screenSize';

interface Props {
  leading?: ReactNode;
  title: string;
  amount: string;
  detail: string;
  /** Below the amount. */
  annotation?: ReactNode;
  onPress(): void;
}

/** A card row with an amount, which moves below the title when both do not fit. */
export function AmountRow({ leading, title, amount, detail, annotation, onPress }: Props): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable onPress={() => onPress()}>
      <View style={styles.row}>
        {!isNarrow && leading}
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text variant="button" style={styles.title}>
              {title}
            </Text>
            <Text variant="button" isTabular>
              {amount}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="textSecondary" style={styles.detail}>
              {detail}
            </Text>
            {annotation}
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: '52%' },
  detail: { flexGrow: 1, flexBasis: '40%' },
});
