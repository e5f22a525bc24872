import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card of a bounded number of rows, with a divider between them. */
export function RowCard({ heading, children }: PropsWithChildren<{ heading?: string }>): ReactElement {
  const rows = Children.toArray(children);
  return (
    <Card isFlush heading={heading}>
      {rows.flatMap((row, index) => (index === 0 ? [row] : [<Divider key={`divider-${index}`} />, row]))}
    </Card>
  );
}
