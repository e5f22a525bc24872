import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/Chip';
import { useToday } from '@/lib/useToday';
import { useAllOfferings } from '@/screens/offerings/queries';

import { describeDateRange, type ListFilter } from '../listFilter';

interface Props {
  filter: ListFilter;
  onChange(filter: ListFilter): void;
}

export function ActiveFilterChips({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const offering = useAllOfferings().data?.find(({ id }) => id === filter.offeringId);
  const rangeLabel = describeDateRange(filter, useToday());

  const renderChip = (label: string, clearedValues: Partial<ListFilter>): ReactElement => (
    <Chip
      isSelected
      label={label}
      accessibilityLabel={t('bookings.filter.remove', { label })}
      trailingIcon={X}
      onPress={() => onChange({ ...filter, ...clearedValues })}
    />
  );

  return (
    <ChipGroup>
      {filter.offeringId !== '' && renderChip(offering?.title ?? t('bookings.filter.offering'), { offeringId: '' })}
      {rangeLabel !== null && renderChip(rangeLabel, { from: '', to: '' })}
    </ChipGroup>
  );
}
