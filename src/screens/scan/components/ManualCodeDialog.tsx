import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { TextField } from '@/components/form/TextField';
import { FormDialog } from '@/components/overlays/FormDialog';
import { useApiForm } from '@/lib/form/useApiForm';
import { useIsOnline } from '@/stores/connectivityStore';

interface Props {
  initialCode: string;
  onSubmit(code: string): void;
  onDismiss(): void;
}

export function ManualCodeDialog({ initialCode, onSubmit, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useApiForm({
    initialValues: { code: initialCode },
    validationSchema: object({ code: string().trim().required(t('common.fieldErrors.required')) }),
    onSubmit: async ({ code }) => {
      onSubmit(code);
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('scan.manual.title')}
      message={t('scan.manual.message')}
      confirmLabel={t('scan.manual.submit')}

      onDismiss={onDismiss}
    >
      <TextField
        name="code"
        label={t('scan.manual.field')}
        hint={isOnline ? undefined : t('scan.offline.title')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        onSubmitEditing={() => isOnline && void form.submitForm()}
      />
    </FormDialog>
  );
}
