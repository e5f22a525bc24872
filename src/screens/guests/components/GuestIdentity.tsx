import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';

import { describeGroup } from '../guestList';

/** The screen width, at font scale 1, below which the names need the avatar's room. */
const MIN_AVATAR_WIDTH = 350;

export function GuestIdentity({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {width / fontScale >= MIN_AVATAR_WIDTH && <Avatar name={booking.travelerFirstName} />}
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
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
