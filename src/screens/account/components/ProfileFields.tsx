import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { CurrencyField } from '@/components/form/CurrencyField';
import { TextField } from '@/components/form/TextField';
import { TimezoneField } from '@/components/form/TimezoneField';

import { PartnerTypeField } from './PartnerTypeField';

export function ProfileFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card heading={t('account.profile.business')}>
        <TextField
          name="businessName"
          label={t('account.profile.businessName')}
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="organizationName"
          returnKeyType="done"
        />
        <PartnerTypeField />
        <TextField
          name="phone"
          label={t('account.profile.phone')}
          hint={t('account.profile.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
          returnKeyType="done"
        />
      </Card>
      <Card heading={t('account.profile.defaults')}>
        <CurrencyField name="currency" label={t('account.profile.currency')} />
        <TimezoneField name="timezone" label={t('account.profile.timezone')} hint={t('account.profile.defaultsHint')} />
      </Card>
    </>
  );
}
