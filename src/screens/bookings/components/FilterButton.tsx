import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/overlays/Sheet';
import { radii } from '@/constants/theme';

import { hasActiveFilter, type ListFilter } from '../listFilter';
import { FilterForm } from './FilterForm';

interface Props {
  filter: ListFilter;
  onChange(filter: ListFilter): void;
}

/** The button beside the search field, and its sheet. */
export function FilterButton({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('bookings.filter.title')}
        variant={hasActiveFilter(filter) ? 'primary' : 'surface'}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title={t('bookings.filter.title')} onDismiss={() => setIsOpen(false)}>
          <FilterForm
            initialFilter={filter}
            onSubmit={(nextFilter) => {
              setIsOpen(false);
              onChange(nextFilter);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: 50, height: 'auto', borderRadius: radii.md },
});
