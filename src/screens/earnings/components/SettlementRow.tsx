import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import type { Schemas } from '@/lib/api/types';
import { formatDateRange } from '@/lib/dateTime';
import { formatMoney } from '@/lib/money';
import { useToday } from '@/lib/useToday';

import { AmountRow } from './AmountRow';
import { SettlementPill } from './SettlementPill';

export const SettlementRow = memo(function SettlementRow({
  settlement,
}: {
  settlement: Schemas['Settlement'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const hasFailed = settlement.status === 'failed';
  const bookingCount = t('common.bookingCount', { count: settlement.bookingCount });
  return (
    <AmountRow
      leading={<IconBadge icon={Landmark} tone={hasFailed ? 'danger' : 'neutral'} />}
      title={formatDateRange(settlement.periodStart, settlement.periodEnd, today)}
      amount={formatMoney(settlement.netMinor, settlement.currency)}
      detail={hasFailed ? `${bookingCount} · ${settlement.failureReason}` : bookingCount}
      annotation={<SettlementPill settlement={settlement} />}
      onPress={() => navigation.navigate('SettlementDetail', { settlementId: settlement.id })}
    />
  );
});
