import Link2Off from 'lucide-react-native/icons/link-2-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useIsOnline } from '@/stores/connectivityStore';

import { useFeedCommand } from '../queries';

/** A row that ends the current link, after a confirmation. */
export function FeedCommandRow({ command }: { command: 'replace' | 'revoke' }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useFeedCommand(command);
  const [isConfirming, setIsConfirming] = useState(false);
  const isRevoke = command === 'revoke';

  const closeDialog = (): void => {
    setIsConfirming(false);
    mutation.reset();
  };

  return (
    <>
      <ListRow
        leading={<IconBadge icon={isRevoke ? Link2Off : RefreshCw} tone={isRevoke ? 'danger' : 'neutral'} size={36} />}
        title={t(`calendar.feed.${command}.action`)}
        subtitle={t(`calendar.feed.${command}.description`)}
        titleColor={isRevoke ? 'danger' : undefined}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(`calendar.feed.${command}.title`)}
          message={t(`calendar.feed.${command}.message`)}
          confirmLabel={t(`calendar.feed.${command}.confirm`)}
          isDestructive
          isBusy={mutation.isPending}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: closeDialog })}
          onDismiss={closeDialog}
          error={mutation.error}
        />
      )}
    </>
  );
}
