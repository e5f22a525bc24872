import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/Button';
import { FormError } from '@/components/form/FormError';
import { Text } from '@/components/Text';
import { useApiForm } from '@/lib/form/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { showSnackbar } from '@/stores/snackbarStore';

import { AuthLayout } from './components/AuthLayout';
import { EmailField } from './components/EmailField';
import { ResetLinkSent } from './components/ResetLinkSent';
import { forgotPasswordSchema, mapCredentialError } from './formSchema';
import { requestPasswordReset } from './queries';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useApiForm({
    initialValues: { email: route.params.email },
    validationSchema: forgotPasswordSchema,
    mapFieldError: mapCredentialError,
    onSubmit: async (values) => {
      await requestPasswordReset(values);
      if (recipient) showSnackbar(t('auth.forgotPassword.resent'));
      else AccessibilityInfo.announceForAccessibility(t('auth.forgotPassword.sentTitle'));
      setRecipient(values.email.trim());
    },
  });
  const returnToSignIn = (): void => navigation.popTo('SignIn', { email: form.values.email });

  return (
    <AuthLayout form={form} tagline={t('auth.forgotPassword.tagline')} onBack={returnToSignIn}>
      {recipient ? (
        <ResetLinkSent recipient={recipient} onDone={returnToSignIn} onChangeEmail={() => setRecipient(null)} />
      ) : (
        <>
          <Text role="heading" variant="headline">
            {t('auth.forgotPassword.title')}
          </Text>
          <Text color="textSecondary">{t('auth.forgotPassword.message')}</Text>
          <EmailField returnKeyType="send" onSubmitEditing={form.submitForm} />
          <FormError />
          <Button label={t('auth.forgotPassword.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
      )}
    </AuthLayout>
  );
}
