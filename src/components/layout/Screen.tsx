import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import type { QueryState } from '@/components/states/QueryContent';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

import { StatusBanner } from './StatusBanner';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A tab, or the only screen of its stack: a large title with the subtitle above it, and no back button. */
  isRoot?: boolean;
  headerAction?: ReactNode;
  /** The screen's main query, whose age the offline banner shows. */
  query?: QueryState;
  /** The main action, pinned to the bottom and kept above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ title, subtitle, isRoot, headerAction, query, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: Math.max(insets.top, spacing.md) + spacing.xs },
      ]}
    >
      <LinearGradient
        colors={[colors.headerGradientStart, colors.headerGradientMiddle, colors.background]}
        style={styles.wash}
      />
      <StatusBanner query={query} />
      <View style={styles.header}>
        {!isRoot && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />}
        <View style={[styles.titles, isRoot && styles.rootTitles]}>
          <Text role="heading" variant={isRoot ? 'title' : 'section'} numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant={isRoot ? 'secondary' : 'caption'}
              color="neutral"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {headerAction}
      </View>
      <View style={styles.screen}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderColor: colors.border,
                paddingBottom: insets.bottom + spacing.md,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  wash: { position: 'absolute', top: 0, left: 0, right: 0, height: 300 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
  titles: { flex: 1 },
  rootTitles: { flexDirection: 'column-reverse' },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
