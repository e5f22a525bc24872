import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/Pill';
import { bookingStatusTones } from '@/constants/statusTones';
import type { Schemas } from '@/lib/api/types';

export function BookingStatusPill({ status }: { status: Schemas['BookingStatus'] }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={bookingStatusTones[status]} label={t(`bookings.status.${status}`)} />;
}
