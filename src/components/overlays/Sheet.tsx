import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

interface Props extends PropsWithChildren {
  title: string;
  onDismiss(): void;
}

/** Shown while it is mounted. Its content is rendered at the app's root, outside the screen's contexts. */
export function Sheet({ title, onDismiss, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet?.dismiss();
      return true;
    });
    return () => backSubscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={onDismiss}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + spacing.xl}
      backdropComponent={Backdrop}
      // The library's own background and handle are announced as sliders, which they are not.
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}>
        <View style={styles.header}>
          <Text role="heading" variant="section" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton variant="plain" icon={X} label={t('common.close')} onPress={() => sheetRef.current?.dismiss()} />
        </View>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const colors = useColors();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.inputBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl, pointerEvents: 'none' },
  handle: { alignItems: 'center', padding: 10 },
  indicator: { width: 32, height: 4, borderRadius: radii.full },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1 },
});
