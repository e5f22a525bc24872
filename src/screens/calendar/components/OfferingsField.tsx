import { useField } from 'formik';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, useFieldMessage } from '@/components/form/Field';
import { OptionPicker } from '@/components/form/OptionPicker';
import { PickerButton } from '@/components/form/PickerButton';
import type { Schemas } from '@/lib/api/types';
import { toggleItem } from '@/lib/toggleItem';
import { getOfferingTitle } from '@/screens/offerings/formatting';

const ALL_VALUE = 'all';

/** Holds the ids of the chosen offerings. */
export function OfferingsField({ name, offerings }: { name: string; offerings: Schemas['Offering'][] }): ReactElement {
  const { t } = useTranslation();
  const [{ value: ids }, , { setValue }] = useField<string[]>(name);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('common.tabs.Offerings');
  const allOption = { value: ALL_VALUE, label: t('calendar.change.allOfferings') };
  const options = offerings.map((offering) => ({
    value: offering.id,
    label: getOfferingTitle(offering),
    description: t(`offerings.status.${offering.status}`),
  }));
  const chosenLabels = options.filter(({ value }) => ids.includes(value)).map((option) => option.label);
  const isAllChosen = chosenLabels.length === options.length;
  const partialText =
    chosenLabels.length > 2
      ? t('calendar.change.someOfferings', { chosenCount: chosenLabels.length, total: options.length })
      : chosenLabels.join(', ');

  // The form can open on a cached list. "All offerings" must also cover one that the refetch adds.
  const previousOfferingsRef = useRef(offerings);
  useEffect(() => {
    const wasAllChosen = previousOfferingsRef.current.every(({ id }) => ids.includes(id));
    previousOfferingsRef.current = offerings;
    if (wasAllChosen && !isAllChosen) void setValue(offerings.map(({ id }) => id));
  }, [ids, isAllChosen, offerings, setValue]);

  const toggleOption = (value: string): void => {
    if (value !== ALL_VALUE) void setValue(toggleItem(ids, value));
    else void setValue(isAllChosen ? [] : offerings.map(({ id }) => id));
  };

  return (
    <Field name={name} label={label}>
      <PickerButton
        label={label}
        valueText={isAllChosen ? allOption.label : partialText}
        placeholder={t('common.choose')}
        hasError={useFieldMessage(name) !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={label}
          isMultiple
          options={[allOption, ...options]}
          selectedValues={isAllChosen ? [ALL_VALUE, ...ids] : ids}
          onSelect={toggleOption}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
