import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import type { Tone } from '@/constants/theme';

interface Props {
  route:
    | 'Earnings'
    | 'CalendarFeed'
    | 'SavedReplies'
    | 'NotificationSettings'
    | 'ChangePassword'
    | 'DeleteAccount'
    | 'About';
  icon: LucideIcon;
  tone?: Tone;
}

export function MenuRow({ route, icon, tone }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(`account.menu.${route}.title`)}
      subtitle={t(`account.menu.${route}.subtitle`)}
      titleColor={tone === 'danger' ? 'danger' : undefined}
      leading={<IconBadge icon={icon} tone={tone} size={36} />}
      onPress={() => navigation.navigate(route)}
    />
  );
}
