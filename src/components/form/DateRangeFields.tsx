import { useField } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';

interface Props {
  startName: string;
  endName: string;
  today: string;
}

/** Two local dates from today on. A start after the end moves the end with it. */
export function DateRangeFields({ startName, endName, today }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ value: startDate }] = useField<string>(startName);
  const [{ value: endDate }, , { setValue: setEndDate }] = useField<string>(endName);

  useEffect(() => {
    if (endDate !== '' && endDate < startDate) void setEndDate(startDate);
  }, [startDate, endDate, setEndDate]);

  return (
    <FieldRow>
      <DateField name={startName} label={t('sessions.editor.from')} today={today} minimumDate={today} />
      <DateField name={endName} label={t('sessions.editor.until')} today={today} minimumDate={startDate} />
    </FieldRow>
  );
}
