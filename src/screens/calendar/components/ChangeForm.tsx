import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Form } from '@/components/form/Form';
import { FormError } from '@/components/form/FormError';
import { PreviewCard } from '@/components/form/PreviewCard';
import { Screen } from '@/components/layout/Screen';
import { LeaveGuard } from '@/components/overlays/LeaveGuard';
import type { Schemas } from '@/lib/api/types';
import { useApiForm } from '@/lib/form/useApiForm';
import { useToday } from '@/lib/useToday';
import { useCloseWhenApplied } from '@/screens/sessions/useCloseWhenApplied';

import { useApplyChange, useChangePreview } from '../queries';
import {
  canApplyChange,
  changeSchema,
  createInitialChange,
  describeChangeError,
  getChangeInput,
  getPreviewInput,
} from '../sessionChange';
import { ChangeDialog } from './ChangeDialog';
import { ChangeFields } from './ChangeFields';
import { ChangeSummary } from './ChangeSummary';

interface Props {
  offerings: Schemas['Offering'][];
  initialDate?: string;
}

export function ChangeForm({ offerings, initialDate }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const applyChange = useApplyChange();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useApiForm({
    initialValues: createInitialChange(offerings, initialDate ?? today),
    validationSchema: changeSchema,
    mapFieldError: (error) => ({ message: describeChangeError(error) }),
    onSubmit: (values) => applyChange.mutateAsync(getChangeInput(values)).finally(() => setIsConfirming(false)),
  });
  const { action, message } = form.values;
  const previewInput = getPreviewInput(form.values);
  const isComplete = changeSchema.isValidSync(previewInput);
  const preview = useChangePreview(previewInput, isComplete);
  const summary = isComplete && preview.data && canApplyChange(preview.data) ? preview.data : undefined;

  const isApplied = useCloseWhenApplied({
    form,
    isSuccess: applyChange.isSuccess,
    previewSessionCount: preview.data?.sessionCount,
  });

  const requestConfirmation = (): void => {
    Keyboard.dismiss();
    // Submitting an invalid form only shows its errors.
    if (changeSchema.isValidSync(form.values)) setIsConfirming(true);
    else void form.submitForm();
  };

  return (
    <Screen
      title={t('calendar.change.title')}
      footer={
        <Button
          variant={action === 'cancel' ? 'danger' : 'primary'}
          label={
            summary
              ? t(`calendar.change.actions.${action}.submit`, { count: summary.sessionCount })
              : t(`calendar.change.actions.${action}.label`)
          }
          isDisabled={isComplete && !summary}
          requiresConnection
          onPress={requestConfirmation}
        />
      }
    >
      <Form form={form}>
        <ChangeFields offerings={offerings} today={today} />
        <FormError />
        <PreviewCard
          query={preview}
          incompleteMessage={isComplete ? undefined : t('calendar.change.incomplete')}
          describeFieldError={describeChangeError}
        >
          {(data) => <ChangeSummary action={action} summary={data} />}
        </PreviewCard>
      </Form>
      {isConfirming && (
        <ChangeDialog
          values={form.values}
          summary={preview.isPlaceholderData ? undefined : preview.data}
          isBusy={form.isSubmitting}
          onConfirm={form.submitForm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
      <LeaveGuard hasUnsavedChanges={message.trim() !== '' && !isApplied} />
    </Screen>
  );
}
