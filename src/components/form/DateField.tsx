import { useField } from 'formik';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatShortDate } from '@/lib/dateTime';
import { useServices } from '@/services/ServicesContext';

import { Field, useFieldMessage, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface Props extends FieldProps {
  label: string;
  /** Today's local date: the picker opens there while the value is empty, and other years are spelled out. */
  today: string;
  minimumDate?: string;
  placeholder?: string;
}

/** Holds a local date (`2027-06-15`) or an empty string. */
export function DateField({ today, minimumDate, placeholder, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [{ value }, , { setValue }] = useField<string>(fieldProps.name);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        icon={Calendar}
        valueText={value && formatShortDate(value, today)}
        placeholder={placeholder ?? t('common.choose')}
        hasError={useFieldMessage(fieldProps.name) !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          value={value || minimumDate || today}
          minimumDate={minimumDate}
          onConfirm={(date) => {
            setIsOpen(false);
            void setValue(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
