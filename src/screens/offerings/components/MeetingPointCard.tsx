import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { Text } from '@/components/Text';
import { radii } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatCoordinates } from '@/lib/coordinates';
import { useServices } from '@/services/ServicesContext';

export function MeetingPointCard({ meetingPoint }: Pick<Schemas['Offering'], 'meetingPoint'>): ReactElement {
  const { t } = useTranslation();
  const { PinMap } = useServices();
  return (
    <Card heading={t('offerings.detail.meetingPoint')}>
      <Text selectable color={meetingPoint?.label ? 'textPrimary' : 'textSecondary'}>
        {meetingPoint?.label || t('offerings.notSet')}
      </Text>
      {meetingPoint && PinMap && (
        <View style={styles.frame}>
          <PinMap pin={meetingPoint} accessibilityLabel={t('offerings.detail.map')} style={styles.map} />
        </View>
      )}
      {meetingPoint && !PinMap && <IconRow icon={LocateFixed} text={formatCoordinates(meetingPoint)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, overflow: 'hidden' },
  map: { height: 160 },
});
