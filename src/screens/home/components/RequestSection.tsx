import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeOut, LinearTransition } from 'react-native-reanimated';

import { SectionHeader } from '@/components/SectionHeader';
import type { Schemas } from '@/lib/api/types';
import { BookingCard } from '@/screens/bookings/components/BookingCard';

interface Props {
  /** The most urgent of totalCount requests. */
  bookings: Schemas['Booking'][];
  totalCount: number;
}

export function RequestSection({ bookings, totalCount }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (totalCount === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('home.requests.title')}
        action={{
          label: t('home.seeAll', { count: totalCount }),
          onPress: () => navigation.navigate('Tabs', { screen: 'Bookings', params: { tab: 'pending' } }),
        }}
      />
      {bookings.map((booking) => (
        <Animated.View key={booking.id} layout={LinearTransition} exiting={FadeOut}>
          <BookingCard booking={booking} />
        </Animated.View>
      ))}
    </>
  );
}
