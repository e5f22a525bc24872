import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import { toggleItem } from '@/lib/toggleItem';
import { useColors } from '@/lib/useColors';
import { formatWeekday, listWeekdays } from '@/lib/weekdays';

export function WeekdaysField({ name, label }: { name: string; label: string }): ReactElement {
  const colors = useColors();
  const [{ value: weekdays }, , { setValue }] = useField<number[]>(name);

  return (
    <Field name={name} label={label}>
      <View style={styles.row}>
        {listWeekdays().map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          const surface = isSelected
            ? { backgroundColor: colors.action, borderColor: colors.action }
            : { borderColor: colors.inputBorder };
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday, 'weekday')}
              onPress={() => setValue(toggleItem(weekdays, weekday))}
              style={styles.target}
            >
              <View style={[styles.circle, surface]}>
                <Text variant="button" color={isSelected ? 'onFill' : 'textSecondary'} maxFontSizeMultiplier={1.4}>
                  {formatWeekday(weekday, 'narrowWeekday')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Seven targets need part of the card's padding on a narrow phone.
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radii.full,
  },
  circle: {
    width: '90%',
    maxWidth: MIN_TARGET_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
