import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useColors } from '@/lib/useColors';
import type { DateTimePickerProps } from '@/services/types';

import { formatPickerValue, getInitialPickerValue, getPickerTimezone, parsePickerValue } from './pickerValues';

/** The inline calendar is about 320 pt wide and does not shrink, so a narrower window gets the spinner. */
const CALENDAR_MIN_WINDOW_WIDTH = 360;

/** The iOS picker is a bare view with no buttons. It follows the phone's 12- or 24-hour setting by itself. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, minimumDate, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const { width: windowWidth } = useWindowDimensions();
  const [selectedValue, setSelectedValue] = useState(getInitialPickerValue(props));

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common.done')}
      requiresConnection={false}
      onConfirm={() => onConfirm(selectedValue)}
      onDismiss={onDismiss}
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' && windowWidth >= CALENDAR_MIN_WINDOW_WIDTH ? 'inline' : 'spinner'}
        value={parsePickerValue(mode, selectedValue)}
        minimumDate={minimumDate ? parsePickerValue('date', minimumDate) : undefined}
        timeZoneName={getPickerTimezone(mode)}
        accentColor={colors.link}
        onValueChange={(_event, date) => setSelectedValue(formatPickerValue(mode, date))}
        style={styles.picker}
      />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
