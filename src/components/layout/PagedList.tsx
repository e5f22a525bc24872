import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { QueryContent, type QueryState } from '@/components/states/QueryContent';
import { spacing } from '@/constants/theme';
import type { Page } from '@/lib/api/types';
import { listPagedItems } from '@/lib/query/cachedItems';
import type { PagedQuery } from '@/lib/query/pagination';

import { useScrollProps } from './useScrollProps';

interface Props<Item> extends Pick<FlashListProps<Item>, 'ListHeaderComponent'> {
  query: PagedQuery<Page<Item>>;
  /** The query behind ListHeaderComponent, which a pull refreshes too. */
  headerQuery?: QueryState;
  /** Rows are recycled: key any component that holds state by the item's id. */
  renderItem(item: Item): ReactElement;
  /** The items are the rows of one card, instead of a card each. */
  isSingleCard?: boolean;
  skeleton: ReactElement;
  emptyState: ReactElement;
}

/** A Screen's body for a virtualized list, with its states, pull to refresh and further pages on scroll. */
export function PagedList<Item extends { id: string }>({
  query,
  headerQuery,
  renderItem,
  isSingleCard,
  skeleton,
  emptyState,
  ...listProps
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useMemo(() => listPagedItems(query.data), [query.data]);
  const { data, error, dataUpdatedAt } = query;
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), headerQuery?.refetch()]);

  // A list that is laid out while hidden has no height, so it would report its end after every page.
  const loadNextPage = (): void => {
    if (query.hasNextPage && navigation.isFocused()) void query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <FlashList
      {...useScrollProps({ data, error, dataUpdatedAt, refetch })}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) =>
        isSingleCard ? (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </CardSegment>
        ) : (
          renderItem(item)
        )
      }
      keyboardDismissMode="on-drag"
      // A new first row must be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={isSingleCard ? null : CardGap}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} /> : null
      }
      {...listProps}
    />
  );
}

function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: spacing.md },
  spinner: { padding: spacing.lg },
});
