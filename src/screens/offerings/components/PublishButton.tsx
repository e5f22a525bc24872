import { useNavigation } from '@react-navigation/native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconRow } from '@/components/IconRow';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { ApiError, hasErrorCode, isRetryable } from '@/lib/api/ApiError';
import { describeError } from '@/lib/api/errorMessages';
import { mapFieldError } from '@/screens/offeringEditor/requirements';
import { showSnackbar } from '@/stores/snackbarStore';

import { useOfferingCommand } from '../queries';

interface Props {
  offeringId: string;
  command: 'publish' | 'resume';
}

/** Shows the offering to travelers, or lists what it lacks and leads to where that is added. */
export function PublishButton({ offeringId, command }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useOfferingCommand(offeringId, command);
  const fieldErrors = mutation.error instanceof ApiError ? mutation.error.fieldErrors : [];
  const lacksOnlySessions = fieldErrors.every(({ field }) => field === 'sessions');

  const sendCommand = (): void =>
    mutation.mutate(undefined, {
      onError: (error) => {
        if (hasErrorCode(error, 'validation_failed')) return;
        showSnackbar(describeError(error), { onRetry: isRetryable(error) ? sendCommand : undefined });
      },
    });

  return (
    <>
      <Button
        label={t(`offerings.commands.${command}.action`)}
        isBusy={mutation.isPending}
        requiresConnection
        onPress={sendCommand}
      />
      {fieldErrors.length > 0 && (
        <ConfirmDialog
          title={t('offerings.requirements.heading')}
          confirmLabel={t(lacksOnlySessions ? 'sessions.add' : 'offerings.requirements.edit')}
          dismissLabel={t('offerings.requirements.later')}
          requiresConnection={false}
          onConfirm={() => {
            mutation.reset();
            navigation.navigate(lacksOnlySessions ? 'SessionEditor' : 'OfferingEditor', { offeringId });
          }}
          onDismiss={mutation.reset}
        >
          {fieldErrors.map(mapFieldError).map(({ field, message }) => (
            <IconRow key={field} icon={CircleDashed} text={message} />
          ))}
        </ConfirmDialog>
      )}
    </>
  );
}
