import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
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
  const colors = useColors();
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
      topInset={insets.top + spacing.xl}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: radii.xl }}
      handleIndicatorStyle={{ backgroundColor: colors.inputBorder }}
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

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1 },
});
