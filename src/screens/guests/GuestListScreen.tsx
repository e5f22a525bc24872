import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { getExistingData } from '@/components/states/QueryContent';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import { formatDayAndTime } from '@/lib/dateTime';
import { useNow } from '@/lib/useNow';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/screens/sessions/queries';

import { GuestList } from './components/GuestList';
import { SessionDialog, type SessionDialogName } from './components/SessionDialog';
import { SessionFooter } from './components/SessionFooter';
import { SessionMenu } from './components/SessionMenu';
import { SessionSummary } from './components/SessionSummary';
import { selectFooterAction } from './guestList';
import { useSessionBookings } from './queries';

export function GuestListScreen({ route }: ScreenProps<'GuestList'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const sessionQuery = useSession(route.params.sessionId);
  const bookingsQuery = useSessionBookings(route.params.sessionId);
  const [searchText, setSearchText] = useState('');
  const [dialogName, setDialogName] = useState<SessionDialogName | null>(null);
  const session = getExistingData(sessionQuery);
  const { data: bookings, error, dataUpdatedAt } = bookingsQuery;
  const refetch = (): Promise<unknown> => Promise.all([sessionQuery.refetch(), bookingsQuery.refetch()]);

  if (!session) {
    return (
      <Screen title={t('guests.title')}>
        <QueryPlaceholder query={{ ...sessionQuery, refetch }} shapes={['card', 'row', 'row']} />
      </Screen>
    );
  }

  const query = { data: bookings, error, dataUpdatedAt, refetch };
  // During a search, the matches need all the room that the keyboard leaves.
  const isSearching = searchText !== '';
  const footerAction = bookings && !isSearching && selectFooterAction(session, bookings);
  const actionProps = { session, bookings, onOpenDialog: setDialogName };

  return (
    <Screen
      title={formatDayAndTime(session.startsAt, session.timezone, now)}
      subtitle={session.offeringTitle}
      query={query}
      headerAction={<SessionMenu {...actionProps} />}
      footer={footerAction && <SessionFooter action={footerAction} session={session} onOpenDialog={setDialogName} />}
    >
      <GuestList
        session={session}
        query={query}
        summary={!isSearching && <SessionSummary {...actionProps} />}
        searchText={searchText}
        onSearch={setSearchText}
      />
      {dialogName && <SessionDialog name={dialogName} session={session} onDismiss={() => setDialogName(null)} />}
    </Screen>
  );
}
