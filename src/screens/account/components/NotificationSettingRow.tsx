import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/form/SwitchRow';
import type { Schemas } from '@/lib/api/types';
import { useIsOnline } from '@/stores/connectivityStore';

import { useUpdateNotificationSetting } from '../queries';

interface Props {
  name: keyof Schemas['NotificationSettings'];
  isEnabled: boolean;
}

/** Shows the new value at once, and the stored one again if the request fails. */
export function NotificationSettingRow({ name, isEnabled }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const update = useUpdateNotificationSetting(name);
  return (
    <SwitchRow
      title={t(`account.notifications.settings.${name}.title`)}
      subtitle={t(`account.notifications.settings.${name}.subtitle`)}
      value={update.isPending ? update.variables : isEnabled}
      isDisabled={!isOnline}
      onChange={(value) => {
        // Two requests for one setting could reach the server in either order.
        if (!update.isPending) update.mutate(value);
      }}
    />
  );
}
