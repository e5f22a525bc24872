import { useFormikContext } from 'formik';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, useFieldMessage } from '@/components/form/Field';
import { PickerButton } from '@/components/form/PickerButton';
import { TextField } from '@/components/form/TextField';
import { TimezoneField } from '@/components/form/TimezoneField';
import type { Schemas } from '@/lib/api/types';
import type { OfferingValues } from '@/lib/drafts/draft';
import type { Coordinates } from '@/services/types';

import { CurrentLocationButton } from './CurrentLocationButton';
import { GeoSearchModal } from './GeoSearchModal';
import { PinPreview } from './PinPreview';
import { SectionCard } from './SectionCard';

export function MeetingPointSection(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue } = useFormikContext<OfferingValues>();
  const [isSearching, setIsSearching] = useState(false);
  // The label that came with the current point. Any other label was typed here, and is kept when the point changes.
  const [originalLabel, setOriginalLabel] = useState(values.meetingPointLabel);

  const replacePoint = (meetingPoint: Coordinates, label: string, timezone?: string): void => {
    setOriginalLabel(label);
    void setValues((current) => ({
      ...current,
      meetingPoint,
      meetingPointLabel: ['', originalLabel].includes(current.meetingPointLabel) ? label : current.meetingPointLabel,
      timezone: timezone ?? current.timezone,
    }));
  };

  const selectResult = ({ label, lat, lng, timezone }: Schemas['GeoSearchResult']): void => {
    setIsSearching(false);
    replacePoint({ lat, lng }, label, timezone);
  };

  return (
    <SectionCard title={t('editor.fields.meetingPoint')}>
      <Field name="meetingPoint">
        <PickerButton
          label={t('editor.fields.meetingPoint')}
          icon={Search}
          valueText=""
          placeholder={t('editor.place.search')}
          hasError={useFieldMessage('meetingPoint') !== undefined}
          onPress={() => setIsSearching(true)}
        />
      </Field>
      <CurrentLocationButton onLocate={(position) => replacePoint(position, '')} />
      {values.meetingPoint && (
        <>
          <PinPreview pin={values.meetingPoint} onChange={(pin) => setFieldValue('meetingPoint', pin)} />
          <TextField
            name="meetingPointLabel"
            label={t('editor.fields.meetingPointLabel')}
            placeholder={t('editor.place.labelPlaceholder')}
            hint={t('editor.place.labelHint')}
            returnKeyType="done"
          />
        </>
      )}
      <TimezoneField name="timezone" label={t('editor.fields.timezone')} hint={t('editor.place.timezoneHint')} />
      {isSearching && (
        <GeoSearchModal pin={values.meetingPoint} onSelect={selectResult} onDismiss={() => setIsSearching(false)} />
      )}
    </SectionCard>
  );
}
