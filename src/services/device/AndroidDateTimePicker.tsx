import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { deviceLocale } from '@/lib/locale';
import type { DateTimePickerProps } from '@/services/types';

import { formatPickerValue, getInitialPickerValue, getPickerTimezone, parsePickerValue } from './pickerValues';

/** Uses the imperative API, because the library's component resets the open dialog whenever a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, minimumDate } = props;
  const initialValue = getInitialPickerValue(props);
  const confirmValue = useEffectEvent((date: Date) => props.onConfirm(formatPickerValue(mode, date)));
  const dismissPicker = useEffectEvent(() => props.onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, initialValue),
      minimumDate: minimumDate ? parsePickerValue('date', minimumDate) : undefined,
      timeZoneName: getPickerTimezone(mode),
      is24Hour: deviceLocale.uses24HourClock ?? undefined,
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialValue, minimumDate]);

  return null;
}
