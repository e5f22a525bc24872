import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';
import { useIsNarrowScreen } from '@/lib/screenSize';

interface Props {
  subtitle?: string;
  isTorchOn: boolean;
  onBack?(): void;
  onEnterCode(): void;
  /** Absent while there is no camera. */
  onToggleTorch?(): void;
}

export function ScanHeader({ subtitle, isTorchOn, onBack, onEnterCode, onToggleTorch }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const fill = { backgroundColor: colors.nightMuted };

  return (
    <LinearGradient
      colors={[colors.night, colors.scrim, colors.transparent]}
      locations={[0, 0.75, 1]}
      style={[styles.header, { paddingTop: Math.max(insets.top, spacing.md) + spacing.xs }]}
    >
      {onBack && (
        <IconButton variant="overlay" icon={ChevronLeft} label={t('common.back')} onPress={onBack} style={fill} />
      )}
      <View style={[styles.titles, onBack && styles.indentedTitles]}>
        <Text role="heading" variant={onBack ? 'section' : 'title'} color="onNight" maxFontSizeMultiplier={1.4}>
          {t('scan.title')}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="onNight" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      <Touchable aria-label={t('scan.manual.action')} onPress={() => onEnterCode()} style={[styles.codeButton, fill]}>
        <View style={styles.codeContent}>
          <Icon icon={Keyboard} color="onNight" />
          {!onBack && !isNarrow && (
            <Text variant="label" color="onNight">
              {t('scan.manual.action')}
            </Text>
          )}
        </View>
      </Touchable>
      {onToggleTorch && (
        <IconButton
          variant={isTorchOn ? 'primary' : 'overlay'}
          icon={Flashlight}
          label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
          onPress={onToggleTorch}
          style={!isTorchOn && fill}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  indentedTitles: { marginLeft: spacing.xs },
  codeButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderRadius: radii.full },
  codeContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
});
