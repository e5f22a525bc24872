import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { formatLocalDate } from '@/lib/dateTime';
import { formatNumber } from '@/lib/locale';
import { formatMoney } from '@/lib/money';

import type { TodaySummary } from '../todaySummary';

interface TileProps {
  name: 'guests' | 'unread' | 'earnings';
  /** Null while unknown. */
  value: string | null;
  caption?: string;
  onPress(): void;
}

function Tile({ name, value, caption, onPress }: TileProps): ReactElement {
  const { t } = useTranslation();
  const spokenValue = [value ?? t('home.tiles.unknownSpoken'), caption].filter(Boolean).join(', ');
  return (
    <Card isFlush style={styles.tile}>
      <Touchable
        aria-label={t(`home.tiles.${name}Spoken`, { value: spokenValue })}
        onPress={onPress}
        style={styles.fill}
      >
        <View style={styles.content}>
          <View style={styles.labelRow}>
            <Text variant="caption" color="textSecondary">
              {t(`home.tiles.${name}`)}
            </Text>
            {name === 'earnings' && <Icon icon={ChevronRight} size={14} />}
          </View>
          <Text variant="headline">{value ?? t('home.tiles.unknown')}</Text>
          {caption && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
      </Touchable>
    </Card>
  );
}

interface Props {
  today: TodaySummary;
  unreadCount: number;
  /** The profile's, for a month without income. */
  currency: string;
}

export function SummaryTiles({ today, unreadCount, currency }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, guestCount, monthEarnings } = today;
  const [total = { netMinor: 0, currency }, ...otherTotals] = monthEarnings ?? [];

  return (
    <View style={styles.row}>
      <Tile
        name="guests"
        value={guestCount === null ? null : formatNumber(guestCount)}
        onPress={() =>
          navigation.navigate('FilteredBookings', {
            title: t('home.tiles.todayBookings'),
            subtitle: formatLocalDate(date, 'longDay'),
            filter: { from: date, to: date },
          })
        }
      />
      <Tile
        name="unread"
        value={formatNumber(unreadCount)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Chats' })}
      />
      <Tile
        name="earnings"
        value={monthEarnings && formatMoney(total.netMinor, total.currency, { omitZeroFraction: true })}
        caption={otherTotals.length > 0 ? t('home.tiles.moreCurrencies', { count: otherTotals.length }) : undefined}
        onPress={() => navigation.navigate('Earnings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A long amount moves its tile to a second line instead of being cut off.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, maxWidth: '100%' },
  fill: { flexGrow: 1 },
  content: { gap: 2, padding: spacing.md },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xs },
});
