import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import type { Schemas } from '@/lib/api/types';
import { formatDay, formatTime } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';

import { groupInstantsByDate } from '../schedule';

const LISTED_DAY_COUNT = 3;

interface Props {
  preview: Schemas['SchedulePreview'];
  timezone: string;
}

export const SchedulePreview = memo(function SchedulePreview({ preview, timezone }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { startInstants, skippedCount } = preview;
  const days = groupInstantsByDate(startInstants, timezone);
  const lastInstant = startInstants.at(-1);

  return (
    <>
      {days.slice(0, LISTED_DAY_COUNT).map((instants) => (
        <ValueRow
          key={instants[0]}
          label={formatDay(instants[0], timezone, now)}
          value={instants.map((instant) => formatTime(instant, timezone)).join(' · ')}
        />
      ))}
      {lastInstant && days.length > LISTED_DAY_COUNT && (
        <Text variant="caption" color="textSecondary">
          {t('sessions.preview.moreDays', {
            count: days.length - LISTED_DAY_COUNT,
            lastDay: formatDay(lastInstant, timezone, now),
          })}
        </Text>
      )}
      {skippedCount > 0 && (
        <Notice tone="info" icon={Info} message={t('sessions.preview.skipped', { count: skippedCount })} />
      )}
      {days.length === 0 && skippedCount === 0 && (
        <Notice tone="warning" message={t('sessions.preview.noMatchingDay')} />
      )}
    </>
  );
});
