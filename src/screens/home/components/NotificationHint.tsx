import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HintCard } from '@/components/HintCard';
import { usePermission } from '@/lib/usePermission';
import { useHome } from '@/screens/home/queries';
import { useServices } from '@/services/ServicesContext';
import { createAccountStore } from '@/stores/createAccountStore';

/** Android reports `undetermined` after a first refusal too, so the prompt has to be remembered. */
const useHintStore = createAccountStore('notification-hint', 1, { wasPrompted: false, isDismissed: false });

/** Home's hint while notifications are off. It asks for the permission once there is an offering to be booked. */
export function NotificationHint(): ReactElement | null {
  const { t } = useTranslation();
  const { push, openSettings } = useServices();
  const { status, request } = usePermission(push);
  const tabsNavigation = useNavigation().getParent();
  const { wasPrompted, isDismissed } = useHintStore();
  const hasOfferings = useHome().data?.hasOfferings ?? false;
  const shouldPrompt = status === 'undetermined' && hasOfferings && !wasPrompted && !isDismissed;

  const promptForPermission = useCallback(async () => {
    await request();
    useHintStore.setState({ wasPrompted: true });
  }, [request]);

  // On any tab, but not over a screen such as the editor, whose first autosave creates the offering.
  useEffect(() => {
    if (!shouldPrompt) return;
    if (tabsNavigation?.isFocused()) void promptForPermission();
    return tabsNavigation?.addListener('focus', () => void promptForPermission());
  }, [shouldPrompt, promptForPermission, tabsNavigation]);

  if (status === null || status === 'granted' || isDismissed || shouldPrompt) return null;
  return (
    <HintCard
      icon={BellOff}
      title={t('notifications.hint.title')}
      message={t('notifications.hint.message')}
      action={{
        label: t('notifications.hint.action'),
        onPress: () => void (status === 'denied' ? openSettings() : promptForPermission()),
      }}
      dismissAction={{
        label: t('notifications.hint.dismiss'),
        onPress: () => useHintStore.setState({ isDismissed: true }),
      }}
    />
  );
}
