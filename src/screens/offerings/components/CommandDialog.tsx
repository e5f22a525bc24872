import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { Schemas } from '@/lib/api/types';

import { getOfferingTitle } from '../formatting';
import { useOfferingCommand, type OfferingCommand } from '../queries';

export type ConfirmedCommand = Exclude<OfferingCommand, 'publish' | 'resume'>;

interface Props {
  offering: Schemas['Offering'];
  command: ConfirmedCommand;
  onDismiss(): void;
}

/** States a command's consequence, sends it, and explains a refusal. */
export function CommandDialog({ offering, command, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useOfferingCommand(offering.id, command);

  const sendCommand = (): void =>
    mutation.mutate(undefined, {
      onSuccess: (result) => {
        onDismiss();
        if (command === 'delete') navigation.goBack();
        if (command === 'duplicate' && result) navigation.navigate('OfferingEditor', { offeringId: result.id });
      },
    });

  const openBlockingBookings = (): void => {
    onDismiss();
    navigation.navigate('FilteredBookings', {
      title: t('offerings.archiveBlocked.listTitle'),
      subtitle: getOfferingTitle(offering),
      filter: { offeringId: offering.id, tab: 'confirmed' },
    });
  };

  // Both branches return the same component, so the modal stays up: iOS cannot present one while another closes.
  if (hasErrorCode(mutation.error, 'archive_blocked')) {
    return (
      <ConfirmDialog
        title={t('offerings.archiveBlocked.title')}
        message={t(`offerings.archiveBlocked.${offering.status === 'published' ? 'messageWithPause' : 'message'}`)}
        confirmLabel={t('offerings.archiveBlocked.openBookings')}
        dismissLabel={t('common.close')}
        requiresConnection={false}
        onConfirm={openBlockingBookings}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t(`offerings.commands.${command}.title`)}
      message={t(`offerings.commands.${command}.message`)}
      confirmLabel={t(`offerings.commands.${command}.confirm`)}
      isDestructive={command === 'archive' || command === 'delete'}
      isBusy={mutation.isPending}
      onConfirm={sendCommand}
      onDismiss={onDismiss}
      error={mutation.error}
    />
  );
}
