import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';

interface Props {
  isWide: boolean;
  isBusy: boolean;
  hasError: boolean;
  onPress(): void;
}

export function AddPhotosTile({ isWide, isBusy, hasError, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const surface = { backgroundColor: colors.background, borderColor: hasError ? colors.danger : colors.inputBorder };
  return (
    <Touchable
      aria-label={t('editor.photos.add')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.tile, surface]}
    >
      <View style={styles.content}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.link} />
        ) : (
          <Icon icon={ImagePlus} size={24} color="link" />
        )}
        <Text variant="label" color="link" maxFontSizeMultiplier={1.5}>
          {t(isWide ? 'editor.photos.add' : 'editor.photos.addMore')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.md, borderWidth: 1.5, borderStyle: 'dashed' },
  content: { alignItems: 'center', gap: spacing.xs },
});
