import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import type { Schemas } from '@/lib/api/types';

import { SessionRow } from './SessionRow';

interface Props extends Pick<ComponentProps<typeof SessionRow>, 'groupedBy'> {
  sessions: Schemas['Session'][];
}

/** A bounded number of sessions, for a flush Card. */
export function SessionRows({ sessions, groupedBy }: Props): ReactElement {
  return (
    <>
      {sessions.map((session, index) => (
        <Fragment key={session.id}>
          {index > 0 && <Divider />}
          <SessionRow session={session} groupedBy={groupedBy} />
        </Fragment>
      ))}
    </>
  );
}
