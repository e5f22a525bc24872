import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { useNow } from '@/lib/useNow';

import { describeAvailability, getOfferingTitle } from '../formatting';
import { OfferingPhoto } from './OfferingPhoto';
import { OfferingPrice } from './OfferingPrice';
import { PhotoLabel } from './PhotoLabel';

export const OfferingCard = memo(function OfferingCard({ offering }: { offering: Schemas['Offering'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const availability = describeAvailability(offering, useNow());

  return (
    <Card isFlush>
      <Touchable onPress={() => navigation.navigate('OfferingDetail', { offeringId: offering.id })}>
        <View>
          <OfferingPhoto photo={offering.photoDetails[0]} style={styles.photo} />
          <View style={styles.body}>
            <Text variant="rowTitle" numberOfLines={3}>
              {getOfferingTitle(offering)}
            </Text>
            <IconRow
              icon={MapPin}
              text={offering.meetingPoint?.label || t('offerings.noMeetingPoint')}
              numberOfLines={1}
            />
            <Divider style={styles.divider} />
            <View style={styles.footer}>
              <OfferingPrice offering={offering} />
              {availability && <Pill {...availability} />}
            </View>
          </View>
          <PhotoLabel text={t(`editor.kinds.${offering.kind}`)} style={styles.kind} />
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  photo: { height: 150 },
  kind: { top: 0, left: 0 },
  body: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.md },
  divider: { marginVertical: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
