import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { ValueRow } from '@/components/ValueRow';
import type { Schemas } from '@/lib/api/types';
import { formatMoney } from '@/lib/money';

import { isEarning } from '../describeBooking';

export function PaymentCard({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const { currency, totalMinor, feeMinor } = booking;
  const price = formatMoney(booking.unitPriceMinor, currency);
  return (
    <Card heading={t('bookings.payment.heading')}>
      <ValueRow label={t('bookings.payment.policy')} value={t(`bookings.payment.policies.${booking.cancelPolicy}`)} />
      <ValueRow
        label={t('bookings.payment.total', { count: booking.participants, price })}
        value={formatMoney(totalMinor, currency)}
      />
      {isEarning(booking) && <ValueRow label={t('bookings.payment.fee')} value={formatMoney(-feeMinor, currency)} />}
      <Divider />
      <ValueRow
        isTotal
        label={t(booking.status === 'pending' ? 'bookings.payment.earnedIfAccepted' : 'bookings.payment.earned')}
        value={formatMoney(isEarning(booking) ? totalMinor - feeMinor : 0, currency)}
      />
    </Card>
  );
}
