import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { hasErrorCode } from '@/lib/api/ApiError';
import { describeError } from '@/lib/api/errorMessages';
import { useIsOnline } from '@/stores/connectivityStore';

import { EmptyState } from './EmptyState';

/** The part of a query result, paged or not, that the shared components read. */
export type QueryState<Data = unknown> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
  refetch(): Promise<unknown>;
};

/** The query's data, unless the server has since answered that the record does not exist. */
export function getExistingData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return hasErrorCode(error, 'not_found') ? undefined : data;
}

interface Props<Data> {
  query: QueryState<Data>;
  skeleton: ReactElement;
  children(data: Data): ReactNode;
}

/** Renders the query's data, even if it is stale, or else its offline, error or loading state. */
export function QueryContent<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState illustration="search" title={t('common.notFound.title')} message={t('common.notFound.message')} />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={t('common.offline.emptyTitle')}
        message={t('common.offline.emptyMessage')}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState illustration="error" title={t('common.loadFailed')} message={describeError(query.error)}>
      <Button icon={RotateCw} label={t('common.retry')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
