import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import { formatNumber } from '@/lib/locale';
import { formatMoney } from '@/lib/money';
import { useColors } from '@/lib/useColors';

import type { MonthSummary } from '../monthSummaries';
import { useOpenMonthBookings } from '../useOpenMonthBookings';
import { MonthChart } from './MonthChart';

/** The largest size at which amount fits on one line of a 320 pt screen. */
function selectAmountVariant(amount: string): 'display' | 'title' | 'headline' {
  if (amount.length <= 10) return 'display';
  return amount.length <= 14 ? 'title' : 'headline';
}

interface Props {
  month: string;
  summary: MonthSummary;
  showsCurrency: boolean;
  onSelectMonth(month: string): void;
}

/** A month's income in one currency. Each figure opens the completed bookings that it sums. */
export function SummaryCard({ month, summary: { total, bars }, showsCurrency, onSelectMonth }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const openMonthBookings = useOpenMonthBookings(month);
  const { currency } = total;
  const netLabel = t(showsCurrency ? 'earnings.netInCurrency' : 'earnings.net', { currency });
  const net = formatMoney(total.netMinor, currency);
  const figures = [
    { label: t('earnings.gross'), value: formatMoney(total.grossMinor, currency) },
    { label: t('earnings.fees'), value: formatMoney(-total.feeMinor, currency) },
    { label: t('earnings.bookings'), value: formatNumber(total.bookingCount) },
  ];
  const touchableProps = {
    onPress: () => openMonthBookings(t('earnings.completedBookings'), { status: 'completed', currency }),
    rippleColor: colors.nightMuted,
    underlayColor: colors.nightRaised,
  };

  return (
    <View style={[styles.card, { backgroundColor: colors.night, borderColor: colors.nightRaised }]}>
      <Touchable {...touchableProps} aria-label={t('earnings.figure', { label: netLabel, value: net })}>
        <View style={styles.netRow}>
          <View style={styles.netTexts}>
            <Text variant="secondary" color="onNightSecondary">
              {netLabel}
            </Text>
            <Text variant={selectAmountVariant(net)} color="onNight" maxFontSizeMultiplier={1.2}>
              {net}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="onNightSecondary" />
        </View>
      </Touchable>
      <MonthChart bars={bars} currency={currency} selectedMonth={month} onSelectMonth={onSelectMonth} />
      <View style={[styles.figures, { borderColor: colors.nightRaised }]}>
        {figures.map((figure) => (
          <Touchable
            key={figure.label}
            {...touchableProps}
            aria-label={t('earnings.figure', figure)}
            style={styles.figure}
          >
            <View>
              <Text variant="caption" color="onNightSecondary">
                {figure.label}
              </Text>
              <Text variant="button" color="onNight">
                {figure.value}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md, borderRadius: radii.xl, borderWidth: 1 },
  netRow: { flexDirection: 'row', gap: spacing.sm },
  netTexts: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingTop: spacing.sm, borderTopWidth: 1 },
  figure: { flexGrow: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
});
