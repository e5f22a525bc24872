import { useNavigation } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Form } from '@/components/form/Form';
import { FormError } from '@/components/form/FormError';
import { Screen } from '@/components/layout/Screen';
import { LeaveGuard } from '@/components/overlays/LeaveGuard';
import type { ApiForm } from '@/lib/form/useApiForm';
import { showSnackbar } from '@/stores/snackbarStore';

interface Props<Values extends FormikValues> extends PropsWithChildren {
  form: ApiForm<Values>;
  title: string;
  submitLabel: string;
  savedMessage: string;
  isSaved: boolean;
}

/** A form that goes back once it is saved. */
export function EditScreen<Values extends FormikValues>({
  form,
  title,
  submitLabel,
  savedMessage,
  isSaved,
  children,
}: Props<Values>): ReactElement {
  const navigation = useNavigation();

  // An effect, because LeaveGuard must render as inactive before the screen is removed.
  useEffect(() => {
    if (!isSaved) return;
    showSnackbar(savedMessage);
    navigation.goBack();
  }, [isSaved, navigation, savedMessage]);

  return (
    <Screen
      title={title}
      footer={<Button label={submitLabel} requiresConnection isBusy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Form form={form}>
        <FormError />
        {children}
      </Form>
      <LeaveGuard hasUnsavedChanges={form.dirty && !isSaved} />
    </Screen>
  );
}
