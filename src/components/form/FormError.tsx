import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { isRetryable } from '@/lib/api/ApiError';
import { describeError } from '@/lib/api/errorMessages';
import type { SubmitFailure } from '@/lib/form/useApiForm';

import { useErrorView } from './useErrorView';

/** Shows a failed submission that belongs to no field, with a retry where one can help. */
export function FormError(): ReactElement | null {
  const { t } = useTranslation();
  const form = useFormikContext();
  const failure: SubmitFailure | undefined = form.status;
  const isShown = failure !== undefined && Object.keys(failure.fieldMessages).length === 0;
  const viewRef = useErrorView(isShown);

  if (!isShown) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <Notice
        tone="danger"
        message={describeError(failure.error)}
        action={isRetryable(failure.error) ? { label: t('common.retry'), onPress: form.submitForm } : undefined}
      />
    </View>
  );
}
