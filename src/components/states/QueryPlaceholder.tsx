import type { ComponentProps, ReactElement } from 'react';

import { ScrollContent } from '@/components/layout/ScrollContent';

import { QueryContent, type QueryState } from './QueryContent';
import { Skeleton } from './Skeleton';

interface Props extends ComponentProps<typeof Skeleton> {
  query: QueryState;
}

/** A Screen's body while the query has no data: its loading, offline, error or not-found state. */
export function QueryPlaceholder({ query, shapes }: Props): ReactElement {
  return (
    <ScrollContent>
      <QueryContent query={query} skeleton={<Skeleton shapes={shapes} />}>
        {() => null}
      </QueryContent>
    </ScrollContent>
  );
}
