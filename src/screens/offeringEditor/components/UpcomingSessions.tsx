import Calendar from 'lucide-react-native/icons/calendar';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconRow } from '@/components/IconRow';
import { spacing } from '@/constants/theme';
import { formatDayAndTime, getLocalDate } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';
import { useOfferingSessions } from '@/screens/sessions/queries';

const SHOWN_SESSION_COUNT = 3;

interface Props {
  offeringId: string;
  timezone: string;
  nextStartsAt: string;
}

/** The next few sessions. Until they have loaded, the first one stands alone. */
export const UpcomingSessions = memo(function UpcomingSessions({
  offeringId,
  timezone,
  nextStartsAt,
}: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useOfferingSessions(offeringId, { from: getLocalDate(nextStartsAt, timezone) });
  const sessions = (query.data?.pages[0]?.items ?? []).filter(
    ({ status, startsAt }) => status !== 'cancelled' && Date.parse(startsAt) > now,
  );

  return (
    <View style={styles.list}>
      {sessions.length === 0 && <IconRow icon={Calendar} text={formatDayAndTime(nextStartsAt, timezone, now)} />}
      {sessions.slice(0, SHOWN_SESSION_COUNT).map(({ id, startsAt, capacity }) => (
        <IconRow
          key={id}
          icon={Calendar}
          text={t('editor.dates.session', { time: formatDayAndTime(startsAt, timezone, now), count: capacity })}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
