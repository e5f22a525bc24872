import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { offeringStatusTones } from '@/constants/statusTones';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';

import { getOfferingTitle } from '../formatting';
import { OfferingPrice } from './OfferingPrice';
import { PhotoGallery } from './PhotoGallery';

/** The photos, title and price, and whether travelers can book. */
export function OfferingOverview({ offering }: { offering: Schemas['Offering'] }): ReactElement {
  const { t } = useTranslation();
  const { status } = offering;
  return (
    <Card isFlush>
      <PhotoGallery photos={offering.photoDetails} />
      <View style={styles.body}>
        <Text role="heading" variant="headline">
          {getOfferingTitle(offering)}
        </Text>
        <View style={styles.row}>
          <OfferingPrice offering={offering} />
          <Pill tone={offeringStatusTones[status]} label={t(`offerings.status.${status}`)} />
        </View>
        {status !== 'published' && <IconRow icon={Info} text={t(`offerings.detail.statusNote.${status}`)} />}
        {status === 'published' && !offering.hasBookableSession && (
          <Notice tone="warning" message={t('offerings.detail.unbookable')} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
