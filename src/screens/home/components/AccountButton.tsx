import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, radii } from '@/constants/theme';
import { getInitials } from '@/lib/text';
import { useColors } from '@/lib/useColors';

export function AccountButton({ businessName }: { businessName: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('home.account')}
      onPress={() => navigation.navigate('Account')}
      style={[styles.circle, { backgroundColor: colors.inverseSurface }]}
    >
      <Text variant="button" color="onNight" allowFontScaling={false}>
        {getInitials(businessName)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
