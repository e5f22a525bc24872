import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDayAndTime } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/screens/sessions/queries';

import { TicketScanner } from './components/TicketScanner';

export function SessionScanScreen({ navigation, route }: ScreenProps<'SessionScan'>): ReactElement {
  const { sessionId } = route.params;
  const { data: session } = useSession(sessionId);
  const insets = useSafeAreaInsets();
  const now = useNow();
  return (
    <TicketScanner
      sessionId={sessionId}
      subtitle={session && formatDayAndTime(session.startsAt, session.timezone, now)}
      bottomInset={insets.bottom}
      onBack={navigation.goBack}
    />
  );
}
