import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/illustrations/Illustration';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useIsShortScreen } from '@/lib/screenSize';

interface Props extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** For the lower part of a screen. A short screen is always compact. */
  isCompact?: boolean;
}

/** Its children are the buttons for the next action. */
export function EmptyState({ illustration, title, message, isCompact, children }: Props): ReactElement {
  const isSmall = useIsShortScreen() || !!isCompact;
  return (
    <View style={[styles.container, isSmall && styles.compact]}>
      <Illustration name={illustration} isSmall={isSmall} />
      <View style={styles.texts}>
        <Text role="heading" variant="section" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  compact: { gap: spacing.md, paddingVertical: spacing.md },
  texts: { gap: spacing.xs, maxWidth: 320 },
  centered: { textAlign: 'center' },
  actions: { minWidth: 200, gap: spacing.sm },
});
