import { useField } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { Text } from '@/components/Text';
import { radii } from '@/constants/theme';
import { limits } from '@/lib/api/limits.gen';
import { formatLocalTime } from '@/lib/dateTime';
import { toggleItem } from '@/lib/toggleItem';
import { useServices } from '@/services/ServicesContext';

const DEFAULT_START_TIME = '10:00';

/** Holds distinct wall-clock times (`15:30`) in ascending order. */
export function StartTimesField({ name, zoneLabel }: { name: string; zoneLabel: string }): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [{ value: times }, , { setValue }] = useField<string[]>(name);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Field
      name={name}
      label={t('sessions.editor.startTimes')}
      accessory={
        <Text variant="caption" color="textSecondary">
          {zoneLabel}
        </Text>
      }
    >
      <ChipGroup>
        {times.map((time) => (
          <Chip
            key={time}
            label={formatLocalTime(time)}
            accessibilityLabel={t('sessions.editor.removeTime', { time: formatLocalTime(time) })}
            trailingIcon={X}
            isSelected
            onPress={() => setValue(toggleItem(times, time))}
          />
        ))}
        <Button
          variant="tonal"
          isCompact
          style={styles.addButton}
          icon={Plus}
          label={t(times.length === 0 ? 'sessions.editor.addTimeSpoken' : 'sessions.editor.addTime')}
          accessibilityLabel={t('sessions.editor.addTimeSpoken')}
          isDisabled={times.length >= limits.ScheduleInput.startTimes.maxItems}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
        />
      </ChipGroup>
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={t('sessions.editor.startTime')}
          value={times.at(-1) ?? DEFAULT_START_TIME}
          onConfirm={(time) => {
            setIsPicking(false);
            if (!times.includes(time)) void setValue([...times, time].sort());
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  addButton: { borderRadius: radii.full },
});
