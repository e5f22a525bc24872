import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/lib/useColors';
import { useHome } from '@/screens/home/queries';

import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const ICONS: Record<TabName, LucideIcon> = {
  Home: House,
  Offerings: Compass,
  Scan: ScanLine,
  Bookings: Ticket,
  Chats: MessageCircle,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { data: home } = useHome();
  const badgeCounts: Partial<Record<TabName, number>> = {
    Bookings: home?.pendingBookingCount,
    Chats: home?.unreadMessageCount,
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const label = t(`common.tabs.${name}`);
        const badgeCount = badgeCounts[name] ?? 0;
        const color = state.index === index ? 'link' : 'textSecondary';
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        };
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={state.index === index}
            aria-label={badgeCount > 0 ? t('common.tabs.withBadge', { label, count: badgeCount }) : label}
            onPress={selectTab}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            {name === 'Scan' ? (
              <View style={[styles.scanButton, { backgroundColor: colors.brand, borderColor: colors.surface }]}>
                <Icon icon={ScanLine} size={24} color="night" />
              </View>
            ) : (
              <View>
                <Icon icon={ICONS[name]} size={24} color={color} />
                <CountBadge count={badgeCount} style={styles.badge} />
              </View>
            )}
            <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 3, height: 58, paddingBottom: spacing.sm },
  pressed: { opacity: 0.6 },
  scanButton: {
    width: 56,
    height: 56,
    // Raised above the bar, which leaves room for its label.
    marginTop: -24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 4,
  },
  badge: { position: 'absolute', top: -5, left: 15 },
});
