import { useNavigation } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/lib/api/ApiError';
import type { ApiForm, SubmitFailure } from '@/lib/form/useApiForm';
import { showSnackbar } from '@/stores/snackbarStore';

interface Options<Values extends FormikValues> {
  form: ApiForm<Values>;
  isSuccess: boolean;
  /** The number of sessions that the form's values would add or change, by the server's latest preview. */
  previewSessionCount: number | undefined;
}

/**
 * Leaves the screen once the server has applied the form, and returns whether it has. After a lost response, an
 * empty preview of the submitted values shows that the request arrived.
 */
export function useCloseWhenApplied<Values extends FormikValues>({
  form,
  isSuccess,
  previewSessionCount,
}: Options<Values>): boolean {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failure: SubmitFailure | undefined = form.status;
  const isResponseLost =
    hasErrorCode(failure?.error, 'network') && failure?.submittedValues === form.values && previewSessionCount === 0;
  const isApplied = isSuccess || isResponseLost;

  useEffect(() => {
    if (isResponseLost) showSnackbar(t('sessions.alreadyApplied'));
  }, [isResponseLost, t]);

  // An effect, so that the leave guard is off by then.
  useEffect(() => {
    if (isApplied) navigation.goBack();
  }, [isApplied, navigation]);

  return isApplied;
}
