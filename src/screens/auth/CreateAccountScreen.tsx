import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { FormError } from '@/components/form/FormError';
import { NewPasswordField } from '@/components/form/NewPasswordField';
import { Text } from '@/components/Text';
import { useApiForm } from '@/lib/form/useApiForm';
import type { ScreenProps } from '@/navigation/types';

import { AuthLayout } from './components/AuthLayout';
import { EmailField } from './components/EmailField';
import { credentialsSchema, mapCredentialError } from './formSchema';
import { signUp } from './queries';

export function CreateAccountScreen({ navigation, route }: ScreenProps<'CreateAccount'>): ReactElement {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const form = useApiForm({
    initialValues: { email: route.params.email, password: '' },
    validationSchema: credentialsSchema,
    onSubmit: signUp,
    mapFieldError: mapCredentialError,
  });
  const returnToSignIn = (): void => navigation.popTo('SignIn', { email: form.values.email });

  return (
    <AuthLayout form={form} tagline={t('auth.createAccount.tagline')} onBack={returnToSignIn}>
      <Text role="heading" variant="headline">
        {t('auth.createAccount.title')}
      </Text>
      <EmailField returnKeyType="next" onSubmitEditing={() => passwordRef.current?.focus()} />
      <NewPasswordField
        ref={passwordRef}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={form.submitForm}
      />
      <FormError />
      <Button label={t('auth.createAccount.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />
      <Button variant="link" label={t('auth.createAccount.signIn')} onPress={returnToSignIn} />
    </AuthLayout>
  );
}
