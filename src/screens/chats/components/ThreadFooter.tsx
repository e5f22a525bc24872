import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

/** Unlike a Screen's footer, which slides over the content, this one takes its height from the message list. */
export function ThreadFooter({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.footer, surface, { paddingBottom: insets.bottom + spacing.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
