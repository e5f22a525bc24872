import { useFocusEffect } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import X from 'lucide-react-native/icons/x';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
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
  const { wasPrompted, isDismissed } = useHintStore();
  const hasOfferings = useHome().data?.hasOfferings ?? false;
  const shouldPrompt = status === 'undetermined' && hasOfferings && !wasPrompted && !isDismissed;

  const promptForPermission = useCallback(async () => {
    await request();
    useHintStore.setState({ wasPrompted: true });
  }, [request]);

  useFocusEffect(
    useCallback(() => {
      if (shouldPrompt) void promptForPermission();
    }, [shouldPrompt, promptForPermission]),
  );

  if (status === null || status === 'granted' || isDismissed || shouldPrompt) return null;
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        onPress={() => void (status === 'denied' ? openSettings() : promptForPermission())}
        style={styles.grow}
      >
        <View style={styles.content}>
          <Icon icon={BellOff} color="brandText" />
          <View style={styles.grow}>
            <Text variant="label">{t('notifications.hint.title')}</Text>
            <Text variant="caption" color="textSecondary">
              {`${t('notifications.hint.message')} `}
              <Text variant="label" color="link" style={styles.link}>
                {t('notifications.hint.action')}
              </Text>
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={X}
        label={t('notifications.hint.dismiss')}
        onPress={() => useHintStore.setState({ isDismissed: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  grow: { flex: 1 },
  link: { fontSize: 13 },
});
