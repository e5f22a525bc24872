import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { useIsNarrowScreen } from '@/lib/screenSize';

import { describeGroup } from '../guestList';

export function GuestIdentity({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.row}>
      {!isNarrow && <Avatar name={booking.travelerFirstName} />}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {booking.travelerFirstName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {describeGroup(booking)}
        </Text>
        {!!booking.note && (
          <Text variant="caption" color="brandText" numberOfLines={2}>
            {t('guests.note', { note: booking.note })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
