import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import { formatNumber } from '@/lib/locale';
import { useColors } from '@/lib/useColors';

import { describeDay, listDayStates } from '../monthGrid';
import { StateDot } from './StateDot';

interface Props {
  date: string;
  day: Schemas['CalendarDay'] | undefined;
  isToday: boolean;
  isSelected: boolean;
  onSelect(date: string): void;
}

export const DayCell = memo(function DayCell({ date, day, isToday, isSelected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const description = describeDay(date, day);
  const restingColor = day ? 'textPrimary' : 'textSecondary';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isToday ? `${t('common.time.today')}, ${description}` : description}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View style={styles.content}>
        <View
          style={[
            styles.circle,
            { borderColor: isToday ? colors.link : colors.transparent },
            isSelected && { backgroundColor: colors.action, borderColor: colors.action },
          ]}
        >
          <Text
            variant={day || isSelected ? 'label' : 'secondary'}
            color={isSelected ? 'onFill' : restingColor}
            maxFontSizeMultiplier={1.3}
          >
            {formatNumber(Number(date.slice(8)))}
          </Text>
        </View>
        <View style={styles.dots}>
          {listDayStates(day).map((state) => (
            <StateDot key={state} state={state} />
          ))}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, borderRadius: radii.md },
  content: { alignItems: 'center', gap: 2, paddingTop: 1, paddingBottom: 3 },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 1.5,
  },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 7 },
});
