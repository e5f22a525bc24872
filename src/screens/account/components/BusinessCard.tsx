import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BusinessAvatar } from '@/components/BusinessAvatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';

export function BusinessCard({ profile, email }: { profile: Schemas['PartnerProfile']; email: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.header}>
        <BusinessAvatar name={profile.businessName} size={56} />
        <View style={styles.names}>
          <Text variant="headline">{profile.businessName}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`account.partnerTypes.${profile.partnerType}`)}
          </Text>
        </View>
      </View>
      <View style={styles.contacts}>
        <IconRow icon={Mail} text={email} />
        <IconRow icon={Phone} text={profile.formattedPhone} />
      </View>
      <Button
        isCompact
        variant="tonal"
        icon={Pencil}
        label={t('account.editProfile.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  contacts: { gap: spacing.xs },
});
