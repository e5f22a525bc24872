import Info from 'lucide-react-native/icons/info';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { FormError } from '@/components/form/FormError';
import { PasswordField } from '@/components/form/PasswordField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useApiForm } from '@/lib/form/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { useAuthStore } from '@/stores/authStore';

import { AuthLayout } from './components/AuthLayout';
import { EmailField } from './components/EmailField';
import { credentialsSchema, mapCredentialError } from './formSchema';
import { signIn } from './queries';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const signOutReason = useAuthStore((state) => (state.status === 'signedOut' ? state.reason : undefined));
  const form = useApiForm({
    initialValues: { email: '', password: '' },
    validationSchema: credentialsSchema,
    onSubmit: signIn,
    mapFieldError: mapCredentialError,
  });
  const { email } = form.values;
  const { setFieldValue } = form;

  useEffect(() => {
    if (route.params?.email) void setFieldValue('email', route.params.email);
  }, [route.params, setFieldValue]);

  return (
    <AuthLayout form={form} tagline={t('auth.signIn.tagline')}>
      <Text role="heading" variant="headline">
        {t('auth.signIn.title')}
      </Text>
      {signOutReason && signOutReason !== 'requested' && (
        <Notice tone="info" icon={Info} message={t(`auth.signIn.${signOutReason}`)} />
      )}
      <EmailField returnKeyType="next" onSubmitEditing={() => passwordRef.current?.focus()} />
      <PasswordField
        ref={passwordRef}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        accessory={
          <Button
            variant="link"
            label={t('auth.signIn.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword', { email })}
            style={styles.forgotLink}
          />
        }
      />
      <FormError />
      <Button label={t('auth.signIn.title')} isBusy={form.isSubmitting} onPress={form.submitForm} />
      <Button
        variant="secondary"
        label={t('auth.signIn.createAccount')}
        onPress={() => navigation.navigate('CreateAccount', { email })}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotLink: { marginVertical: -spacing.md },
});
