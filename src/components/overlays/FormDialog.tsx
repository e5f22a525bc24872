import { FormikProvider, type FormikValues } from 'formik';
import type { ReactElement } from 'react';

import { FormError } from '@/components/form/FormError';
import type { ApiForm } from '@/lib/form/useApiForm';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface Props<Values extends FormikValues> extends Omit<ConfirmDialogProps, 'onConfirm' | 'isBusy' | 'error'> {
  form: ApiForm<Values>;
}

/** A confirmation that submits form. Its children are the fields. */
export function FormDialog<Values extends FormikValues>({
  form,
  children,
  ...dialogProps
}: Props<Values>): ReactElement {
  return (
    <FormikProvider value={form}>
      <ConfirmDialog {...dialogProps} isBusy={form.isSubmitting} onConfirm={form.submitForm}>
        {children}
        <FormError />
      </ConfirmDialog>
    </FormikProvider>
  );
}
