import Calendar from 'lucide-react-native/icons/calendar';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow } from '@/components/IconRow';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import type { Schemas } from '@/lib/api/types';
import { formatDateRange } from '@/lib/dateTime';
import { useToday } from '@/lib/useToday';

import { describeConsequence, getChangeInput, type ChangeValues } from '../sessionChange';

interface Props {
  values: ChangeValues;
  /** Undefined while the preview of these values loads; nothing can be confirmed until it has. */
  summary: Schemas['SessionChangeSummary'] | undefined;
  isBusy: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

export function ChangeDialog({ values, summary, isBusy, ...dialogProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { action, from, to, capacity, message } = getChangeInput(values);
  const today = useToday();

  return (
    <ConfirmDialog
      {...dialogProps}
      title={
        summary
          ? t(`calendar.change.actions.${action}.question`, { count: summary.sessionCount, capacity })
          : t('sessions.preview.loading')
      }
      message={summary && describeConsequence(action, summary)}
      confirmLabel={t(`calendar.change.actions.${action}.confirm`)}
      dismissLabel={t('calendar.change.goBack')}
      isDestructive={action === 'cancel'}
      isBusy={isBusy || !summary}
    >
      <IconRow icon={Calendar} text={formatDateRange(from, to, today)} />
      {!!message && <IconRow icon={MessageCircle} text={message} numberOfLines={6} />}
    </ConfirmDialog>
  );
}
