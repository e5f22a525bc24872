import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/states/EmptyState';
import type { Schemas } from '@/lib/api/types';

interface Props {
  tab: Schemas['BookingTab'];
  isSearching: boolean;
  isFiltered: boolean;
  onSelectTab(tab: Schemas['BookingTab']): void;
  onClearFilter(): void;
}

export function BookingsEmptyState({ tab, isSearching, isFiltered, onSelectTab, onClearFilter }: Props): ReactElement {
  const { t } = useTranslation();

  if (isSearching || isFiltered) {
    const cause = isSearching ? 'search' : 'filter';
    return (
      <EmptyState
        illustration="search"
        title={t(`bookings.${cause}.emptyTitle`)}
        message={t(`bookings.${cause}.emptyMessage`)}
      >
        {isFiltered && <Button variant="secondary" label={t('bookings.filter.clear')} onPress={onClearFilter} />}
      </EmptyState>
    );
  }
  const isConfirmedTab = tab === 'confirmed';
  return (
    <EmptyState
      illustration="ticket"
      title={t(`bookings.empty.${tab}.title`)}
      message={t(`bookings.empty.${tab}.message`)}
    >
      <Button
        variant="secondary"
        label={t(isConfirmedTab ? 'bookings.empty.showRequests' : 'bookings.empty.showConfirmed')}
        onPress={() => onSelectTab(isConfirmedTab ? 'pending' : 'confirmed')}
      />
    </EmptyState>
  );
}
