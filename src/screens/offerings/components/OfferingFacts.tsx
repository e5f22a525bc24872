import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import type { Schemas } from '@/lib/api/types';

import { listOfferingFacts } from '../formatting';
import { MeetingPointCard } from './MeetingPointCard';

export function OfferingFacts({ offering }: { offering: Schemas['Offering'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card heading={t('offerings.detail.description')}>
        <Text selectable color={offering.description ? 'textPrimary' : 'textSecondary'}>
          {offering.description || t('offerings.notSet')}
        </Text>
      </Card>
      <MeetingPointCard meetingPoint={offering.meetingPoint} />
      <Card heading={t('offerings.detail.details')}>
        {listOfferingFacts(offering).map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
      </Card>
      <Card heading={t('offerings.detail.cancelPolicy')}>
        <View style={styles.policy}>
          <Text variant="button">{t(`editor.cancelPolicies.${offering.cancelPolicy}.label`)}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`editor.cancelPolicies.${offering.cancelPolicy}.description`)}
          </Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  policy: { gap: 2 },
});
