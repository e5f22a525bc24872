import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, useFieldMessage, type FieldProps } from './Field';
import { OptionPicker } from './OptionPicker';
import { PickerButton } from './PickerButton';
import type { SelectOption } from './selectOptions';

export interface SelectFieldProps extends FieldProps {
  label: string;
}

interface Props extends SelectFieldProps {
  options: SelectOption[];
  /** Describes a current value that options does not list. That value is always offered. */
  createOption?(value: string): SelectOption;
  allowsCustomValue?: boolean;
}

/** Holds one option's value, or an empty string. A long list of options can be searched. */
export function SelectField({
  options,
  createOption = (value) => ({ value, label: value }),
  allowsCustomValue,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<string>(fieldProps.name);
  const [isOpen, setIsOpen] = useState(false);
  const listedOption = options.find((option) => option.value === value);
  const unlistedOption = !listedOption && value !== '' ? createOption(value) : undefined;

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={(listedOption ?? unlistedOption)?.label ?? ''}
        placeholder={t('common.choose')}
        hasError={useFieldMessage(fieldProps.name) !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={fieldProps.label}
          options={unlistedOption ? [unlistedOption, ...options] : options}
          selectedValues={[value]}
          allowsCustomValue={allowsCustomValue}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            void setValue(selectedValue);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
