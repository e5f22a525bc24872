import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { QueryState } from '@/components/states/QueryContent';
import { spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';
import { useIsOnline } from '@/stores/connectivityStore';

interface ScrollProps {
  contentContainerStyle: ViewStyle;
  keyboardShouldPersistTaps: 'handled';
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** The padding and pull to refresh that every scrolling screen body shares. */
export function useScrollProps(query?: QueryState): ScrollProps {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshQuery = (): void => {
    setIsRefreshing(true);
    void query?.refetch().finally(() => setIsRefreshing(false));
  };

  return {
    // The bottom padding clears the home indicator and the raised Scan button.
    contentContainerStyle: { paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.xxl },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: query && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={refreshQuery}
        tintColor={colors.textSecondary}
        colors={[colors.action]}
      />
    ),
  };
}
