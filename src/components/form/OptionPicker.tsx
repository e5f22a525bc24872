import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { FullScreenModal } from '@/components/overlays/FullScreenModal';
import { EmptyState } from '@/components/states/EmptyState';

import { OptionRow } from './OptionRow';
import { SearchInput } from './SearchInput';
import { moveToFront, searchOptions, type SelectOption } from './selectOptions';

/** A shorter list is shown in its own order, with no search. */
const MIN_SEARCHABLE_OPTION_COUNT = 12;

interface Props {
  title: string;
  options: SelectOption[];
  selectedValues: string[];
  isMultiple?: boolean;
  /** Offers the search text itself when no option matches it. */
  allowsCustomValue?: boolean;
  onSelect(value: string): void;
  onDismiss(): void;
}

export function OptionPicker({
  title,
  options,
  selectedValues,
  isMultiple,
  allowsCustomValue,
  onSelect,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  // Ordered once, so that a row does not move when it is tapped.
  const [orderedOptions] = useState(() =>
    isSearchable ? moveToFront(options, ({ value }) => selectedValues.includes(value)) : options,
  );
  const matches = useMemo(() => searchOptions(orderedOptions, searchText), [orderedOptions, searchText]);
  const customOption = { value: searchText, label: t('common.picker.useText', { text: searchText }) };

  return (
    <FullScreenModal
      title={title}
      searchInput={isSearchable && <SearchInput placeholder={t('common.picker.search')} onSearch={setSearchText} />}
      footer={isMultiple && <Button label={t('common.done')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <FlashList
        // A new search starts at the top.
        key={searchText}
        data={matches.length === 0 && allowsCustomValue ? [customOption] : matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(item.value)}
            onSelect={onSelect}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('common.picker.emptyTitle')}
            message={t('common.picker.emptyMessage')}
          />
        }
      />
    </FullScreenModal>
  );
}

function Separator(): ReactElement {
  return <Divider />;
}
