import { useState } from 'react';
import { useIsOnline } from './useDeviceState';

/**
 * Returns `RefreshControl` props whose spinner shows for the user's own pull,
 * never for a poll. Offline, a query pauses and never settles, so it is hidden.
 */
export function useManualRefresh(refresh: () => Promise<unknown>) {
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);
  return {
    refreshing: isPending && isOnline,
    onRefresh() {
      setIsPending(true);
      refresh().finally(() => setIsPending(false));
    },
  };
}
