import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  actions: ReactElement;
  /** Android's back button. A tap outside does nothing, so that typed text is not lost by accident. */
  onDismiss(): void;
}

/** Shown while it is mounted. */
export function Dialog({ title, message, actions, onDismiss, children }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  // The modal extends under the navigation bar, and KeyboardAvoidingView controls the backdrop's bottom padding.
  const marginBottom = Math.max(insets.bottom, spacing.lg);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <View style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border, marginBottom }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} style={styles.scroll}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {!!message && <Text color="textSecondary">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    marginTop: spacing.lg,
    borderRadius: radii.xl,
    borderWidth: 1,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, padding: 20 },
  actions: { paddingHorizontal: 20, paddingBottom: 20 },
});
