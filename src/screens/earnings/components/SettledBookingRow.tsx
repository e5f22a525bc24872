import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/lib/api/types';
import { formatLocalDate } from '@/lib/dateTime';
import { formatMoney } from '@/lib/money';

import { AmountRow } from './AmountRow';

/** Shows the booking's net amount, so that the rows add up to the settlement's payout. */
export const SettledBookingRow = memo(function SettledBookingRow({
  booking,
}: {
  booking: Schemas['Booking'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, totalMinor, feeMinor } = booking;
  return (
    <AmountRow
      title={`${booking.travelerFirstName} · ${booking.reference}`}
      amount={formatMoney(totalMinor - feeMinor, currency)}
      detail={t('earnings.settlement.bookingDetail', {
        date: formatLocalDate(booking.localDate, 'dayMonth'),
        title: booking.offeringTitle,
        gross: formatMoney(totalMinor, currency),
        fee: formatMoney(feeMinor, currency),
      })}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
});
