import { useField } from 'formik';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';

import { DurationField } from './DurationField';
import { LanguagesField } from './LanguagesField';
import { SectionCard } from './SectionCard';

const KINDS: Schemas['OfferingKind'][] = ['experience', 'event'];

export function BasicsSection(): ReactElement {
  const { t } = useTranslation();
  const descriptionRef = useRef<TextInput>(null);
  const [{ value: kind }, , { setValue: setKind }] = useField<Schemas['OfferingKind']>('kind');
  // A category is free text for the server, so these are suggestions.
  const categories = useMemo(
    () => Object.values(t('editor.categories', { returnObjects: true })).map((label) => ({ value: label, label })),
    [t],
  );

  return (
    <SectionCard title={t('editor.steps.basics')}>
      <SegmentedTabs
        options={KINDS.map((value) => ({ value, label: t(`editor.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <TextField
        name="title"
        label={t('editor.fields.title')}
        placeholder={t('editor.basics.titlePlaceholder')}
        counterLimit={limits.OfferingInput.title.maxLength}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionRef.current?.focus()}
      />
      <TextField
        ref={descriptionRef}
        name="description"
        label={t('editor.fields.description')}
        placeholder={t('editor.basics.descriptionPlaceholder')}
        counterLimit={limits.OfferingInput.description.maxLength}
        multiline
      />
      <SelectField name="category" label={t('editor.fields.category')} options={categories} allowsCustomValue />
      <DurationField />
      <LanguagesField />
    </SectionCard>
  );
}
