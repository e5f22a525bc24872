import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Card } from '@/components/Card';
import { NewPasswordField } from '@/components/form/NewPasswordField';
import { PasswordField } from '@/components/form/PasswordField';
import { Notice } from '@/components/Notice';
import { useApiForm } from '@/lib/form/useApiForm';
import { mapCredentialError } from '@/screens/auth/formSchema';

import { EditScreen } from './components/EditScreen';
import { changePasswordSchema } from './formSchema';
import { useChangePassword } from './queries';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const newPasswordRef = useRef<TextInput>(null);
  const changePassword = useChangePassword();
  const form = useApiForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validationSchema: changePasswordSchema,
    mapFieldError: mapCredentialError,
    onSubmit: changePassword.mutateAsync,
  });

  return (
    <EditScreen
      form={form}
      title={t('account.menu.ChangePassword.title')}
      submitLabel={t('account.password.submit')}
      savedMessage={t('account.password.saved')}
      isSaved={changePassword.isSuccess}
    >
      <Card>
        <PasswordField
          name="currentPassword"
          label={t('account.password.current')}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <NewPasswordField
          ref={newPasswordRef}
          name="newPassword"
          label={t('account.password.new')}
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <Notice tone="info" icon={MonitorSmartphone} message={t('account.password.consequence')} />
    </EditScreen>
  );
}
