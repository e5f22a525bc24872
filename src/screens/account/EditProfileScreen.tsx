import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/lib/form/useApiForm';

import { EditScreen } from './components/EditScreen';
import { ProfileFields } from './components/ProfileFields';
import { mapProfileError, profileSchema } from './formSchema';
import { useProfile, useSaveProfile } from './queries';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { businessName, partnerType, formattedPhone, currency, timezone } = useProfile();
  const saveProfile = useSaveProfile();
  const form = useApiForm({
    initialValues: { businessName, partnerType, phone: formattedPhone, currency, timezone },
    validationSchema: profileSchema,
    mapFieldError: mapProfileError,
    onSubmit: saveProfile.mutateAsync,
  });

  return (
    <EditScreen
      form={form}
      title={t('account.editProfile.title')}
      submitLabel={t('common.save')}
      savedMessage={t('account.editProfile.saved')}
      isSaved={saveProfile.isSuccess}
    >
      <ProfileFields />
    </EditScreen>
  );
}
