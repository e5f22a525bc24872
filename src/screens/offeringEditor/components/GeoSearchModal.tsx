import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SearchInput } from '@/components/form/SearchInput';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { FullScreenModal } from '@/components/overlays/FullScreenModal';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatTimezone } from '@/lib/timezone';
import type { Coordinates } from '@/services/types';
import { useIsOnline } from '@/stores/connectivityStore';

import { useGeoSearch, useKnownPosition } from '../queries';

interface Props {
  pin: Coordinates | null;
  onSelect(result: Schemas['GeoSearchResult']): void;
  onDismiss(): void;
}

export function GeoSearchModal({ pin, onSelect, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const position = useKnownPosition();
  const query = useGeoSearch(searchText, pin ?? position);

  const renderResults = ({ items }: Schemas['GeoSearchResultList']): ReactNode => {
    if (items.length === 0) {
      const message = t('editor.place.emptyMessage');
      return <EmptyState illustration="search" title={t('common.picker.emptyTitle')} message={message} />;
    }
    return items.map((result) => (
      <ListRow
        key={`${result.label} ${result.lat} ${result.lng}`}
        title={result.label}
        subtitle={formatTimezone(result.timezone)}
        leading={<IconBadge icon={MapPin} tone="info" size={36} />}
        trailing={null}
        onPress={() => onSelect(result)}
      />
    ));
  };

  const idleState = isOnline ? 'prompt' : 'offline';
  return (
    <FullScreenModal
      title={t('editor.fields.meetingPoint')}
      searchInput={<SearchInput autoFocus placeholder={t('editor.place.searchPlaceholder')} onSearch={setSearchText} />}
      onDismiss={onDismiss}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        {isOnline && searchText !== '' ? (
          <QueryContent
            query={query}
            skeleton={
              <View style={styles.padded}>
                <Skeleton shapes={['row', 'row', 'row']} />
              </View>
            }
          >
            {renderResults}
          </QueryContent>
        ) : (
          <EmptyState
            illustration={isOnline ? 'signpost' : 'offline'}
            title={t(`editor.place.${idleState}Title`)}
            message={t(`editor.place.${idleState}Message`)}
          />
        )}
        <Text variant="caption" color="textSecondary" style={[styles.padded, styles.credit]}>
          {t('editor.place.credit')}
        </Text>
      </ScrollView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.lg },
  credit: { textAlign: 'center' },
});
