import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getExistingData, QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/navigation/types';

import { ActivityCard } from './components/ActivityCard';
import { AttendanceCard } from './components/AttendanceCard';
import { BookingFooter } from './components/BookingFooter';
import { BookingMenu } from './components/BookingMenu';
import { BookingNotice } from './components/BookingNotice';
import { BookingSummaryCard } from './components/BookingSummaryCard';
import { NoteCard } from './components/NoteCard';
import { PaymentCard } from './components/PaymentCard';
import { useBooking } from './queries';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  const data = getExistingData(query);

  return (
    <Screen
      // A notification can point this screen at another booking, which must not inherit an open dialog.
      key={route.params.bookingId}
      title={t('bookings.detail.title')}
      subtitle={data && t('bookings.detail.reference', { reference: data.reference })}
      headerAction={data && <BookingMenu booking={data} />}
      footer={data && <BookingFooter booking={data} />}
      query={query}
    >
      <ScrollContent query={query}>
        <QueryContent query={query} skeleton={<Skeleton shapes={['card', 'card', 'row']} />}>
          {(booking) => (
            <>
              <BookingSummaryCard booking={booking} />
              <BookingNotice booking={booking} />
              <AttendanceCard booking={booking} />
              <PaymentCard booking={booking} />
              <ActivityCard booking={booking} />
              <NoteCard booking={booking} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
