import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import type { QueryState } from '@/components/states/QueryContent';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { isRetryable } from '@/lib/api/ApiError';
import { formatRecentTime } from '@/lib/dateTime';
import { deviceLocale } from '@/lib/locale';
import { useColors } from '@/lib/useColors';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivityStore';

/** Says why the screen may be out of date, and how old its data is. */
export function StatusBanner({ query }: { query?: QueryState }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const now = useNow();
  const age = query?.dataUpdatedAt
    ? t('common.offline.lastUpdated', { time: formatRecentTime(query.dataUpdatedAt, deviceLocale.timezone, now) })
    : '';

  if (!isOnline) {
    return (
      <View role="alert" accessible style={[styles.margin, styles.banner, { backgroundColor: colors.inverseSurface }]}>
        <Icon icon={WifiOff} size={16} color="onNight" />
        <Text variant="label" color="onNight">
          {t('common.offline.banner')}
        </Text>
        <Text variant="caption" color="onNightSecondary">
          {age}
        </Text>
      </View>
    );
  }
  if (query?.data === undefined || !isRetryable(query.error)) return null;
  return (
    <View style={styles.margin}>
      <Notice
        tone="neutral"
        message={`${t('common.refreshFailed')} ${age}`}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
  },
});
