import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { FormikValues } from 'formik';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Form } from '@/components/form/Form';
import { IconButton } from '@/components/IconButton';
import { Landscape } from '@/components/illustrations/Landscape';
import { Logo } from '@/components/illustrations/Logo';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import type { ApiForm } from '@/lib/form/useApiForm';
import { useColors } from '@/lib/useColors';
import { useIsShortScreen } from '@/lib/screenSize';

interface Props<Values extends FormikValues> extends PropsWithChildren {
  form: ApiForm<Values>;
  tagline: string;
  onBack?(): void;
}

/** The night landscape with the form on a sheet below it. */
export function AuthLayout<Values extends FormikValues>({
  form,
  tagline,
  onBack,
  children,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={[styles.screen, { backgroundColor: colors.night, paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <Form form={form} contentContainerStyle={styles.grow}>
        <View style={styles.hero}>
          <View style={styles.brand}>
            {onBack && (
              <IconButton
                variant="overlay"
                icon={ChevronLeft}
                label={t('common.back')}
                onPress={onBack}
                style={styles.back}
              />
            )}
            <Logo size={40} />
            <Text variant="headline" color="onNight">
              {t('common.appName')}
            </Text>
          </View>
          {!isShortScreen && (
            <Text variant="title" color="onNight" maxFontSizeMultiplier={1.2} style={styles.tagline}>
              {tagline}
            </Text>
          )}
        </View>
        <View style={styles.grow}>
          <Landscape scene="night" height={120} />
          <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.xl }]}>
            {children}
          </View>
        </View>
      </Form>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grow: { flexGrow: 1 },
  hero: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TARGET_SIZE },
  back: { marginHorizontal: -spacing.sm },
  tagline: { fontSize: 28, lineHeight: 35 },
  sheet: {
    flexGrow: 1,
    gap: spacing.lg,
    marginTop: -spacing.lg,
    padding: 20,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
});
