import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Chip, ChipGroup } from '@/components/Chip';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { spacing } from '@/constants/theme';
import { describeFieldError } from '@/lib/api/errorMessages';
import { useToday } from '@/lib/useToday';
import { useAllOfferings } from '@/screens/offerings/queries';

import { EMPTY_FILTER, listQuickRanges, type ListFilter } from '../listFilter';

interface Props {
  initialFilter: ListFilter;
  onSubmit(filter: ListFilter): void;
}

export function FilterForm({ initialFilter, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: offerings = [] } = useAllOfferings();
  const form = useFormik({
    initialValues: initialFilter,
    validate: ({ from, to }) => (to && to < from ? { to: describeFieldError({ code: 'before_start' }) } : {}),
    onSubmit: (values) => onSubmit(values),
  });
  const { values } = form;
  const offeringOptions = offerings
    .filter(({ status }) => status !== 'draft')
    .map(({ id, title }) => ({ value: id, label: title }));

  return (
    <FormikProvider value={form}>
      <View style={styles.form}>
        <SelectField
          name="offeringId"
          label={t('bookings.filter.offering')}
          options={[{ value: '', label: t('bookings.filter.allOfferings') }, ...offeringOptions]}
        />
        <Field name="range" label={t('bookings.filter.dates')}>
          <ChipGroup>
            {listQuickRanges(today).map(({ label, from, to }) => {
              const isSelected = values.from === from && values.to === to;
              return (
                <Chip
                  key={label}
                  role="checkbox"
                  label={label}
                  isSelected={isSelected}
                  onPress={() => form.setValues({ ...values, ...(isSelected ? { from: '', to: '' } : { from, to }) })}
                />
              );
            })}
          </ChipGroup>
        </Field>
        <FieldRow>
          <DateField
            name="from"
            label={t('bookings.filter.from')}
            placeholder={t('bookings.filter.anyDate')}
            today={today}
          />
          <DateField
            name="to"
            label={t('bookings.filter.to')}
            placeholder={t('bookings.filter.anyDate')}
            today={today}
            minimumDate={values.from || undefined}
          />
        </FieldRow>
        <ButtonRow>
          <Button variant="secondary" label={t('bookings.filter.clear')} onPress={() => onSubmit(EMPTY_FILTER)} />
          <Button label={t('bookings.filter.apply')} onPress={form.submitForm} />
        </ButtonRow>
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
