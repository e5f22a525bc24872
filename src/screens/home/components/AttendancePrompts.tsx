import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HintCard } from '@/components/HintCard';
import type { Schemas } from '@/lib/api/types';
import { formatDayAndTime } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';
import { createAccountStore } from '@/stores/createAccountStore';

/** Further prompts appear as these are resolved or dismissed. */
const MAX_PROMPT_COUNT = 2;

const useDismissalStore = createAccountStore('attendance-prompts', 1, { sessionIds: [] as string[] });

/** Ended sessions whose bookings without a check-in would be lost as no-shows. */
export function AttendancePrompts({ sessions }: { sessions: Schemas['Session'][] }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const dismissedIds = useDismissalStore((state) => state.sessionIds);

  // Ids that Home no longer lists are dropped, so the store stays small.
  const dismissPrompt = (sessionId: string): void =>
    useDismissalStore.setState({
      sessionIds: sessions.map(({ id }) => id).filter((id) => id === sessionId || dismissedIds.includes(id)),
    });

  return sessions
    .filter(({ id }) => !dismissedIds.includes(id))
    .slice(0, MAX_PROMPT_COUNT)
    .map(({ id, offeringTitle: title, startsAt, timezone, uncheckedBookingCount }) => (
      <HintCard
        key={id}
        icon={UserCheck}
        title={t('home.attendance.title', { count: uncheckedBookingCount })}
        message={t('home.attendance.message', { title, time: formatDayAndTime(startsAt, timezone, now) })}
        action={{
          label: t('home.attendance.action'),
          onPress: () => navigation.navigate('AttendanceReview', { sessionId: id }),
        }}
        dismissAction={{ label: t('home.attendance.dismiss', { title }), onPress: () => dismissPrompt(id) }}
      />
    ));
}
