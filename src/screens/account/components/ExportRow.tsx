import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { useColors } from '@/lib/useColors';
import { useIsOnline } from '@/stores/connectivityStore';

import { useExportAccount } from '../queries';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useExportAccount();
  return (
    <ListRow
      title={t('account.export.title')}
      subtitle={t(isPending ? 'account.export.preparing' : 'account.export.subtitle')}
      leading={<IconBadge icon={Download} size={36} />}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.textSecondary} /> : null}
      isDisabled={!isOnline || isPending}
      onPress={mutate}
    />
  );
}
