import Eraser from 'lucide-react-native/icons/eraser';
import Landmark from 'lucide-react-native/icons/landmark';
import Pause from 'lucide-react-native/icons/pause';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';

const STEPS = [
  { name: 'immediate', icon: Pause, tone: 'warning' },
  { name: 'gracePeriod', icon: Undo2, tone: 'info' },
  { name: 'erased', icon: Eraser, tone: 'danger' },
  { name: 'retained', icon: Landmark, tone: 'neutral' },
] as const;

export function DeletionConsequences(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card heading={t('account.deletion.heading')} style={styles.card}>
      {STEPS.map(({ name, icon, tone }) => (
        <View key={name} accessible style={styles.step}>
          <IconBadge icon={icon} tone={tone} size={36} />
          <View style={styles.texts}>
            <Text variant="button">{t(`account.deletion.steps.${name}.title`)}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(`account.deletion.steps.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
