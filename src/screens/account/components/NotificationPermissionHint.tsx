import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HintCard } from '@/components/HintCard';
import { usePermission } from '@/lib/usePermission';
import { useServices } from '@/services/ServicesContext';

export function NotificationPermissionHint(): ReactElement | null {
  const { t } = useTranslation();
  const { push, openSettings } = useServices();
  const { status, request } = usePermission(push);

  if (status === null || status === 'granted') return null;
  return (
    <HintCard
      title={t('notifications.hint.title')}
      icon={BellOff}
      message={t('account.notifications.permissionOff')}
      action={{
        label: t('notifications.hint.action'),
        onPress: () => void (status === 'denied' ? openSettings() : request()),
      }}
    />
  );
}
