import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

interface Props extends PropsWithChildren {
  title: string;
  searchInput?: ReactNode;
  footer?: ReactNode;
  onDismiss(): void;
}

/** Its content ends above the keyboard. Shown while it is mounted. */
export function FullScreenModal({ title, searchInput, footer, onDismiss, children }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'slide'}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the content already leaves free.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { backgroundColor: colors.surface }]}
      >
        <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <View style={[styles.header, { borderColor: colors.border }]}>
            <View style={styles.titleRow}>
              <Text role="heading" variant="section" numberOfLines={2} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
            </View>
            {searchInput}
          </View>
          <View style={styles.fill}>{children}</View>
          {footer && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderBottomWidth: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1 },
});
