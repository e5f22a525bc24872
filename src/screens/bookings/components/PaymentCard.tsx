import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import type { Schemas } from '@/lib/api/types';
import { formatMoney } from '@/lib/money';

import { isEarning } from '../describeBooking';

export function PaymentCard({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const { currency, totalMinor, feeMinor } = booking;
  // With its no-break space, a long price would push the total out of a narrow card.
  const price = formatMoney(booking.unitPriceMinor, currency).replace('\u00a0', ' ');
  return (
    <Card heading={t('bookings.payment.heading')}>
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
      <Text variant="caption" color="textSecondary">
        {t(`bookings.payment.policies.${booking.cancelPolicy}`)}
      </Text>
    </Card>
  );
}
