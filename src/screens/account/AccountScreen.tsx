import Bell from 'lucide-react-native/icons/bell';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { RowCard } from '@/components/RowCard';

import { BusinessCard } from './components/BusinessCard';
import { ExportRow } from './components/ExportRow';
import { MenuRow } from './components/MenuRow';
import { SignOutButton } from './components/SignOutButton';
import { useAccount } from './queries';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAccount();
  return (
    <Screen title={t('account.title')} query={query}>
      <ScrollContent query={query}>
        {query.data?.profile && <BusinessCard profile={query.data.profile} email={query.data.email} />}
        <RowCard heading={t('account.sections.business')}>
          <MenuRow route="Earnings" icon={Wallet} tone="warning" />
          <MenuRow route="CalendarFeed" icon={CalendarSync} tone="warning" />
          <MenuRow route="SavedReplies" icon={Zap} tone="warning" />
        </RowCard>
        <RowCard heading={t('account.sections.settings')}>
          <MenuRow route="NotificationSettings" icon={Bell} tone="info" />
          <MenuRow route="ChangePassword" icon={KeyRound} tone="info" />
          <MenuRow route="About" icon={Info} tone="info" />
        </RowCard>
        <RowCard heading={t('account.sections.data')}>
          <ExportRow />
          <MenuRow route="DeleteAccount" icon={Trash2} tone="danger" />
        </RowCard>
        <SignOutButton variant="secondary" />
      </ScrollContent>
    </Screen>
  );
}
