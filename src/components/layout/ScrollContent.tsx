import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { QueryState } from '@/components/states/QueryContent';
import { spacing } from '@/constants/theme';

import { useScrollProps } from './useScrollProps';

interface Props extends PropsWithChildren {
  /** Enables pull to refresh. */
  query?: QueryState;
}

/** A Screen's body for a bounded number of cards. */
export function ScrollContent({ query, children }: Props): ReactElement {
  return (
    <ScrollView {...useScrollProps(query)}>
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
