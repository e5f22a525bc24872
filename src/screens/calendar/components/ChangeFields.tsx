import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DateRangeFields } from '@/components/form/DateRangeFields';
import { OptionRow } from '@/components/form/OptionRow';
import { Stepper } from '@/components/form/Stepper';
import { TextField } from '@/components/form/TextField';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';

import { CHANGE_ACTIONS, type ChangeValues } from '../sessionChange';
import { OfferingsField } from './OfferingsField';

interface Props {
  offerings: Schemas['Offering'][];
  today: string;
}

export function ChangeFields({ offerings, today }: Props): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<ChangeValues>();
  return (
    <>
      <Card isFlush>
        {CHANGE_ACTIONS.map((action) => (
          <OptionRow
            key={action}
            role="radio"
            option={{
              value: action,
              label: t(`calendar.change.actions.${action}.label`),
              description: t(`calendar.change.actions.${action}.description`),
            }}
            isSelected={action === values.action}
            onSelect={(value) => setFieldValue('action', value)}
          />
        ))}
      </Card>
      <Card>
        <DateRangeFields startName="from" endName="to" today={today} />
        <OfferingsField name="offeringIds" offerings={offerings} />
        {values.action === 'set_capacity' && (
          <Stepper
            name="capacity"
            label={t('sessions.capacity')}
            hint={t('sessions.capacityHint')}
            limits={limits.SessionChangeInput.capacity}
          />
        )}
        {values.action === 'cancel' && (
          <TextField
            name="message"
            label={t('calendar.change.message')}
            placeholder={t('calendar.change.messagePlaceholder')}
            hint={t('calendar.change.messageHint')}
            multiline
          />
        )}
      </Card>
    </>
  );
}
