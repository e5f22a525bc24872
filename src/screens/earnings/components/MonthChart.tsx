import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { formatLocalDate } from '@/lib/dateTime';
import { formatMoney } from '@/lib/money';
import { useColors } from '@/lib/useColors';

import type { ChartBar } from '../monthSummaries';

const MAX_BAR_HEIGHT = 80;
/** A month without income keeps a visible base. */
const MIN_BAR_HEIGHT = 4;

interface Props {
  bars: ChartBar[];
  currency: string;
  selectedMonth: string;
  onSelectMonth(month: string): void;
}

export function MonthChart({ bars, currency, selectedMonth, onSelectMonth }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.chart}>
      {bars.map(({ month, netMinor, ratio }) => {
        const isSelected = month === selectedMonth;
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, ratio * MAX_BAR_HEIGHT),
          backgroundColor: isSelected ? colors.brand : colors.nightMuted,
        };
        return (
          <Pressable
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('earnings.figure', {
              label: formatLocalDate(month, 'monthYear'),
              value: formatMoney(netMinor, currency),
            })}
            onPress={() => onSelectMonth(month)}
            style={({ pressed }) => [styles.column, pressed && styles.pressed]}
          >
            <View style={styles.track}>
              <View style={[styles.bar, barStyle]} />
            </View>
            <Text
              variant={isSelected ? 'pill' : 'tab'}
              color={isSelected ? 'onNight' : 'onNightSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {formatLocalDate(month, 'shortMonth')}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The columns touch, so that each is a 44 pt target on a 320 pt screen.
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs - 1 },
  column: { flex: 1, gap: 6, paddingVertical: spacing.xs },
  pressed: { opacity: 0.6 },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: spacing.xs + 1 },
  bar: { borderRadius: 6 },
  label: { lineHeight: 16, textAlign: 'center' },
});
