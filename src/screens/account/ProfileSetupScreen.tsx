import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Form } from '@/components/form/Form';
import { FormError } from '@/components/form/FormError';
import { Screen } from '@/components/layout/Screen';
import type { Schemas } from '@/lib/api/types';
import { useApiForm } from '@/lib/form/useApiForm';
import { deviceLocale } from '@/lib/locale';

import { DeleteAccountButton } from './components/DeleteAccountButton';
import { ProfileFields } from './components/ProfileFields';
import { SignOutButton } from './components/SignOutButton';
import { mapProfileError, profileSchema } from './formSchema';
import { useAccount, useSaveProfile } from './queries';

const INITIAL_VALUES: Schemas['ProfileInput'] = {
  businessName: '',
  partnerType: 'host',
  phone: '',
  currency: deviceLocale.currencyCode ?? '',
  timezone: deviceLocale.timezone,
};

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const form = useApiForm({
    initialValues: INITIAL_VALUES,
    validationSchema: profileSchema,
    mapFieldError: mapProfileError,
    onSubmit: useSaveProfile().mutateAsync,
  });

  return (
    <Screen
      isRoot
      title={t('account.setup.title')}
      subtitle={account?.email}
      headerAction={<SignOutButton variant="link" />}
      footer={
        <Button
          label={t('account.setup.submit')}
          requiresConnection
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Form form={form}>
        <FormError />
        <ProfileFields />
        <DeleteAccountButton />
      </Form>
    </Screen>
  );
}
