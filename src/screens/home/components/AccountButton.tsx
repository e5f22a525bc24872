import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BusinessAvatar } from '@/components/BusinessAvatar';
import { Touchable } from '@/components/Touchable';
import { radii } from '@/constants/theme';

export function AccountButton({ businessName }: { businessName: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable aria-label={t('home.account')} onPress={() => navigation.navigate('Account')} style={styles.circle}>
      <BusinessAvatar name={businessName} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full },
});
