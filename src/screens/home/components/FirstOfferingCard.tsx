import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Landscape } from '@/components/illustrations/Landscape';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';

const STEPS = [
  { name: 'describe', icon: ImageIcon },
  { name: 'schedule', icon: CalendarDays },
  { name: 'publish', icon: Send },
] as const;

export function FirstOfferingCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <Landscape scene="day" height={140} />
      <View style={styles.content}>
        <Text role="heading" variant="headline">
          {t('home.firstOffering.title')}
        </Text>
        {STEPS.map(({ name, icon }) => (
          <View key={name} accessible style={styles.step}>
            <IconBadge icon={icon} tone="warning" />
            <View style={styles.texts}>
              <Text variant="button">{t(`home.firstOffering.${name}.title`)}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`home.firstOffering.${name}.message`)}
              </Text>
            </View>
          </View>
        ))}
        <Button
          icon={Plus}
          label={t('home.firstOffering.action')}
          onPress={() => navigation.navigate('OfferingEditor', {})}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: 20 },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
