import type { ReactElement } from 'react';

import { TicketScanner } from './components/TicketScanner';

export function ScanScreen(): ReactElement {
  return <TicketScanner />;
}
