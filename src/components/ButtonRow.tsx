import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** The screen width, at font scale 1, below which two labels no longer fit side by side. */
const MIN_ROW_WIDTH = 290;

/** Buttons of equal width, stacked when large text leaves no room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_ROW_WIDTH) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
