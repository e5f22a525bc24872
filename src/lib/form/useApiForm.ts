import { getIn, useFormik, type FormikConfig, type FormikContextType, type FormikValues } from 'formik';

import { ApiError } from '@/lib/api/ApiError';
import { describeFieldError } from '@/lib/api/errorMessages';
import type { Schemas } from '@/lib/api/types';

/** The last submission's failure, held in Formik's `status`. */
export interface SubmitFailure {
  error: unknown;
  fieldMessages: Record<string, string>;
  submittedValues: FormikValues;
}

export type ApiForm<Values extends FormikValues> = FormikContextType<Values>;

interface ApiFormOptions<Values> extends Pick<FormikConfig<Values>, 'initialValues' | 'validationSchema' | 'validate'> {
  /** A rejection is shown in the form, and the typed values stay. */
  onSubmit(values: Values): Promise<unknown>;
  /** Moves a server's field error to another form field, or words it for this form. */
  mapFieldError?(error: Schemas['FieldError']): { field?: string; message?: string } | undefined;
}

export function useApiForm<Values extends FormikValues>({
  onSubmit,
  mapFieldError,
  ...config
}: ApiFormOptions<Values>): ApiForm<Values> {
  return useFormik<Values>({
    ...config,
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        const fieldMessages = (error instanceof ApiError ? error.fieldErrors : []).flatMap((fieldError) => {
          const mapped = mapFieldError?.(fieldError);
          // No field would show this error, so it is left to FormError.
          if (!mapped?.field && getIn(values, fieldError.field) === undefined) return [];
          return [[mapped?.field ?? fieldError.field, mapped?.message ?? describeFieldError(fieldError)]];
        });
        const failure: SubmitFailure = {
          error,
          fieldMessages: Object.fromEntries(fieldMessages),
          submittedValues: values,
        };
        setStatus(failure);
      }
    },
  });
}

/** The error to show under a field. A server's error stays until the field's value changes. */
export function getFieldMessage<Values extends FormikValues>(form: ApiForm<Values>, name: string): string | undefined {
  const validationError: unknown = getIn(form.errors, name);
  if (typeof validationError === 'string' && form.submitCount > 0) return validationError;
  const failure: SubmitFailure | undefined = form.status;
  const isUnchanged = failure && getIn(failure.submittedValues, name) === getIn(form.values, name);
  return isUnchanged ? failure.fieldMessages[name] : undefined;
}
