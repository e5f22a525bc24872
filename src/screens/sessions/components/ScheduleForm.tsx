import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { DateRangeFields } from '@/components/form/DateRangeFields';
import { Form } from '@/components/form/Form';
import { FormError } from '@/components/form/FormError';
import { PreviewCard } from '@/components/form/PreviewCard';
import { Stepper } from '@/components/form/Stepper';
import { Screen } from '@/components/layout/Screen';
import { LeaveGuard } from '@/components/overlays/LeaveGuard';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { spacing } from '@/constants/theme';
import { limits } from '@/lib/api/limits.gen';
import type { Schemas } from '@/lib/api/types';
import { useApiForm } from '@/lib/form/useApiForm';
import { formatTimezone } from '@/lib/timezone';
import { useToday } from '@/lib/useToday';
import { getOfferingTitle } from '@/screens/offerings/formatting';

import { useCreateSessions, useOfferingSessions, useSchedulePreview } from '../queries';
import {
  areDatesComplete,
  createInitialSchedule,
  describeScheduleError,
  getScheduleDates,
  scheduleSchema,
} from '../schedule';
import { useCloseWhenApplied } from '../useCloseWhenApplied';
import { SchedulePreview } from './SchedulePreview';
import { StartTimesField } from './StartTimesField';
import { WeekdaysField } from './WeekdaysField';

const MODES = ['single', 'weekly'] as const;

export function ScheduleForm({ offering }: { offering: Schemas['Offering'] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday(offering.timezone);
  const nextSession = useOfferingSessions(offering.id, { from: today }).data?.pages[0]?.items[0];
  const createSessions = useCreateSessions(offering.id);
  const form = useApiForm({
    initialValues: createInitialSchedule(today, nextSession?.capacity ?? offering.maxGroup),
    validationSchema: scheduleSchema,
    mapFieldError: (error) => ({ message: describeScheduleError(error) }),
    onSubmit: (values) => createSessions.mutateAsync({ ...getScheduleDates(values), capacity: values.capacity }),
  });
  const { values, setStatus } = form;
  const dates = getScheduleDates(values);
  const isComplete = areDatesComplete(dates);
  const preview = useSchedulePreview(offering.id, dates);
  const sessionCount = isComplete ? preview.data?.startInstants.length : undefined;

  // A refusal concerns the whole schedule: a past start time is also corrected by a later date.
  useEffect(() => setStatus(undefined), [values, setStatus]);

  const isApplied = useCloseWhenApplied({
    form,
    isSuccess: createSessions.isSuccess,
    previewSessionCount: sessionCount,
  });

  return (
    <Screen
      title={t('sessions.add')}
      subtitle={getOfferingTitle(offering)}
      footer={
        <Button
          label={sessionCount ? t('sessions.editor.submit', { count: sessionCount }) : t('sessions.add')}
          isBusy={form.isSubmitting}
          isDisabled={sessionCount === 0}
          requiresConnection
          onPress={form.submitForm}
        />
      }
    >
      <Form form={form}>
        <SegmentedTabs
          options={MODES.map((value) => ({ value, label: t(`sessions.editor.modes.${value}`) }))}
          value={values.mode}
          onChange={(mode) => form.setFieldValue('mode', mode)}
        />
        <Card style={styles.card}>
          {values.mode === 'weekly' ? (
            <WeekdaysField name="weekdays" label={t('sessions.editor.days')} />
          ) : (
            <DateField name="startDate" label={t('sessions.editor.date')} today={today} minimumDate={today} />
          )}
          <StartTimesField name="startTimes" zoneLabel={formatTimezone(offering.timezone)} />
          {values.mode === 'weekly' && <DateRangeFields startName="startDate" endName="endDate" today={today} />}
          <Stepper
            name="capacity"
            label={t('sessions.capacity')}
            hint={t('sessions.capacityHint')}
            limits={limits.ScheduleInput.capacity}
          />
        </Card>
        <FormError />
        <PreviewCard
          query={preview}
          incompleteMessage={isComplete ? undefined : t(`sessions.preview.incomplete.${values.mode}`)}
          describeFieldError={describeScheduleError}
        >
          {(data) => <SchedulePreview preview={data} timezone={offering.timezone} />}
        </PreviewCard>
      </Form>
      <LeaveGuard hasUnsavedChanges={form.dirty && !isApplied} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
