import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Schemas } from '@/lib/api/types';
import { BookingCard } from '@/screens/bookings/components/BookingCard';

const MAX_SHOWN_COUNT = 5;

export function DeletionBlockers({ blockers }: { blockers: Schemas['DeletionBlockers'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bookingCount, bookings } = blockers;
  const shownBookings = bookings.slice(0, MAX_SHOWN_COUNT);
  return (
    <>
      <Notice tone="danger" message={t('account.deletion.blocked', { count: bookingCount })} />
      {shownBookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
      {bookingCount > shownBookings.length && (
        <Button
          variant="secondary"
          label={t('account.deletion.showAll')}
          onPress={() =>
            navigation.navigate('FilteredBookings', {
              title: t('account.deletion.confirmedBookings'),
              filter: { tab: 'confirmed' },
            })
          }
        />
      )}
    </>
  );
}
