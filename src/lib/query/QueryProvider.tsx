import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useIsAppActive } from '@/lib/useIsAppActive';

import { startCachePersistence } from './cachePersistence';
import { createQueryClient } from './queryClient';

interface Props extends PropsWithChildren {
  userId: string | null;
}

/** Holds one account's cache, and renders its children once that is restored. App mounts one for each account. */
export function QueryProvider({ userId, children }: Props): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(userId === null);
  const isAppActive = useIsAppActive();

  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  useEffect(() => {
    const persistence = userId === null ? undefined : startCachePersistence(queryClient, userId);
    void persistence?.restored.then(() => setIsRestored(true));
    return () => {
      persistence?.stop();
      queryClient.clear();
    };
  }, [queryClient, userId]);

  if (!isRestored) return null;
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
