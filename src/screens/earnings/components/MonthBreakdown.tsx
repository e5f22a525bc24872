import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Info from 'lucide-react-native/icons/info';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { Notice } from '@/components/Notice';
import { RowCard } from '@/components/RowCard';
import { SectionHeader } from '@/components/SectionHeader';
import { Thumbnail } from '@/components/Thumbnail';
import { bookingStatusTones } from '@/constants/statusTones';
import type { Schemas } from '@/lib/api/types';
import { formatMoney } from '@/lib/money';

import { useOpenMonthBookings } from '../useOpenMonthBookings';
import { AmountRow } from './AmountRow';

const EXCLUDED_GROUPS = [
  { name: 'upcoming', status: 'confirmed', icon: CalendarClock },
  { name: 'noShows', status: 'no_show', icon: UserX },
] as const;

interface Props {
  earnings: Schemas['Earnings'];
  isFuture: boolean;
}

/** Net amounts: the income by offering, then what the month's income leaves out. */
export function MonthBreakdown({ earnings, isFuture }: Props): ReactElement {
  const { t } = useTranslation();
  const openMonthBookings = useOpenMonthBookings(earnings.month);
  const excludedTotals = EXCLUDED_GROUPS.flatMap((group) =>
    earnings[group.name].map((total) => ({ ...group, ...total })),
  );
  const noticeKey = isFuture && excludedTotals.length === 0 ? 'earnings.noUpcoming' : 'earnings.noIncome';

  return (
    <>
      {earnings.offerings.length === 0 ? (
        <Notice tone="neutral" icon={Info} message={t(noticeKey)} />
      ) : (
        <>
          <SectionHeader title={t('earnings.byOffering')} />
          <RowCard>
            {earnings.offerings.map(({ offeringId, title, thumbnailUrl, currency, netMinor, bookingCount }) => (
              <AmountRow
                key={`${offeringId}-${currency}`}
                leading={<Thumbnail url={thumbnailUrl} size={40} />}
                title={title}
                amount={formatMoney(netMinor, currency)}
                detail={t('common.bookingCount', { count: bookingCount })}
                onPress={() => openMonthBookings(title, { status: 'completed', offeringId, currency })}
              />
            ))}
          </RowCard>
        </>
      )}
      {excludedTotals.length > 0 && (
        <>
          <SectionHeader title={t('earnings.excluded.title')} />
          <RowCard>
            {excludedTotals.map(({ name, status, icon, currency, netMinor, bookingCount }) => (
              <AmountRow
                key={`${name}-${currency}`}
                leading={<IconBadge icon={icon} tone={bookingStatusTones[status]} />}
                title={t(`earnings.excluded.${name}`)}
                amount={formatMoney(netMinor, currency)}
                detail={t(`earnings.excluded.${name}Detail`, { count: bookingCount })}
                onPress={() => openMonthBookings(t(`earnings.excluded.${name}`), { status, currency })}
              />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}
