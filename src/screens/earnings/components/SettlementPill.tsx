import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/Pill';
import { settlementStatusTones } from '@/constants/statusTones';
import type { Schemas } from '@/lib/api/types';
import { formatLocalDate, getLocalDate } from '@/lib/dateTime';
import { useProfile } from '@/screens/account/queries';

export function SettlementPill({
  settlement: { status, paidAt },
}: {
  settlement: Schemas['Settlement'];
}): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useProfile();
  const label = paidAt
    ? t('earnings.settlements.paidOn', { date: formatLocalDate(getLocalDate(paidAt, timezone), 'dayMonth') })
    : t(`earnings.settlements.status.${status}`);
  return <Pill tone={settlementStatusTones[status]} label={label} />;
}
