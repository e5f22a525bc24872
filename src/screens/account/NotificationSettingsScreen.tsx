import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Notice } from '@/components/Notice';
import { RowCard } from '@/components/RowCard';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';

import { NotificationPermissionHint } from './components/NotificationPermissionHint';
import { NotificationSettingRow } from './components/NotificationSettingRow';
import { useAccount, useNotificationSettings } from './queries';

const SETTING_NAMES = ['newBookings', 'expiringRequests', 'cancellations', 'messages', 'settlements'] as const;

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useAccount().data?.email;
  const query = useNotificationSettings();
  return (
    <Screen title={t('account.menu.NotificationSettings.title')} query={query}>
      <ScrollContent query={query}>
        <NotificationPermissionHint />
        <QueryContent query={query} skeleton={<Skeleton shapes={['row', 'row', 'row', 'row']} />}>
          {(settings) => (
            <>
              <RowCard>
                {SETTING_NAMES.map((name) => (
                  <NotificationSettingRow key={name} name={name} isEnabled={settings[name]} />
                ))}
              </RowCard>
              <Notice tone="neutral" icon={Info} message={t('account.notifications.channels', { email })} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
