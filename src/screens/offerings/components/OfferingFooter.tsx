import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import type { Schemas } from '@/lib/api/types';

import { PublishButton } from './PublishButton';

/** Edit, and the step that brings the next booking: publish, resume or add sessions. */
export function OfferingFooter({ offering }: { offering: Schemas['Offering'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { offeringId: offering.id };
  const publishCommand = offering.allowedActions.find((action) => action === 'publish' || action === 'resume');

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('common.edit')}
        requiresConnection={offering.status !== 'draft'}
        onPress={() => navigation.navigate('OfferingEditor', params)}
      />
      {publishCommand ? (
        <PublishButton offeringId={offering.id} command={publishCommand} />
      ) : (
        <Button
          label={t('sessions.add')}
          requiresConnection
          onPress={() => navigation.navigate('SessionEditor', params)}
        />
      )}
    </ButtonRow>
  );
}
