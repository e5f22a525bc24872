import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/states/Skeleton';
import type { Schemas } from '@/lib/api/types';
import { useProfile } from '@/screens/account/queries';
import { useIsOnline } from '@/stores/connectivityStore';

import { listMonthSummaries } from '../monthSummaries';
import { MonthBreakdown } from './MonthBreakdown';
import { SummaryCard } from './SummaryCard';

interface Props {
  earnings: Schemas['Earnings'];
  /** Whether the month is after the current one. */
  isFuture: boolean;
  /** False while only the month's totals are known. */
  hasDetails: boolean;
  onSelectMonth(month: string): void;
}

export function MonthFigures({ earnings, isFuture, hasDetails, onSelectMonth }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { currency } = useProfile();
  // An offering in a timezone ahead of the profile's can have income in the next month.
  const summaries = isFuture && earnings.totals.length === 0 ? [] : listMonthSummaries(earnings, currency);
  return (
    <>
      {summaries.map((summary) => (
        <SummaryCard
          key={summary.total.currency}
          month={earnings.month}
          summary={summary}
          showsCurrency={summaries.length > 1}
          onSelectMonth={onSelectMonth}
        />
      ))}
      {hasDetails && <MonthBreakdown earnings={earnings} isFuture={isFuture} />}
      {!hasDetails && isOnline && <Skeleton shapes={['row', 'row']} />}
      {!hasDetails && !isOnline && <Notice tone="neutral" icon={WifiOff} message={t('earnings.detailsOffline')} />}
    </>
  );
}
