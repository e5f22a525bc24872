import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Logo } from '@/components/illustrations/Logo';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/services/ServicesContext';

const CREDIT_NAMES = ['geoNames', 'ourAirports', 'inter', 'lucide'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen title={t('account.menu.About.title')}>
      <ScrollContent>
        <Card style={styles.brand}>
          <Logo size={72} />
          <View style={styles.names}>
            <Text variant="title">{t('common.appName')}</Text>
            <Text color="textSecondary" selectable>
              {t('account.about.version', { version: appVersion })}
            </Text>
          </View>
        </Card>
        <RowCard heading={t('account.about.heading')}>
          {CREDIT_NAMES.map((name) => (
            <ListRow
              key={name}
              title={t(`account.about.credits.${name}.title`)}
              subtitle={t(`account.about.credits.${name}.subtitle`)}
            />
          ))}
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.xl },
  names: { alignItems: 'center' },
});
