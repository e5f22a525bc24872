import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';
import { useServices } from '@/services/ServicesContext';
import type { PermissionStatus } from '@/services/types';
import { useIsOnline } from '@/stores/connectivityStore';

interface Props {
  permissionStatus: PermissionStatus | null;
  onRequestPermission(): void;
  onEnterCode(): void;
}

/** Says what to do next while there is no result. */
export function ScanPrompt({ permissionStatus, onRequestPermission, onEnterCode }: Props): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { openSettings } = useServices();

  if (!isOnline) return <Panel icon={WifiOff} title={t('scan.offline.title')} message={t('scan.offline.message')} />;
  if (permissionStatus === null) return null;
  if (permissionStatus === 'granted') {
    return (
      <View style={[styles.hint, { backgroundColor: colors.scrim }]}>
        <Text variant="label" color="onNight" style={styles.centered}>
          {t('scan.hint')}
        </Text>
      </View>
    );
  }
  const isDenied = permissionStatus === 'denied';
  return (
    <Panel
      icon={isDenied ? CameraOff : Camera}
      title={t(`scan.permission.${permissionStatus}.title`)}
      message={t(`scan.permission.${permissionStatus}.message`)}
    >
      <Button
        label={t(isDenied ? 'common.openSettings' : 'scan.permission.allow')}
        onPress={isDenied ? openSettings : onRequestPermission}
      />
      <Button variant="secondary" icon={Keyboard} label={t('scan.manual.typeCode')} onPress={onEnterCode} />
    </Panel>
  );
}

interface PanelProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

function Panel({ icon, title, message, children }: PanelProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.nightRaised }]}>
      <View style={[styles.badge, { backgroundColor: colors.nightMuted }]}>
        <Icon icon={icon} size={32} color="brand" />
      </View>
      <Text role="heading" variant="headline" color="onNight" style={styles.centered}>
        {title}
      </Text>
      <Text color="onNightSecondary" style={styles.centered}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  hint: {
    alignSelf: 'center',
    marginBottom: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
  },
  panel: { gap: spacing.sm, marginVertical: 'auto', padding: spacing.xl, borderRadius: radii.xl },
  badge: { alignSelf: 'center', marginBottom: spacing.sm, padding: spacing.lg, borderRadius: radii.full },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
