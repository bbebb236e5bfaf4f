import { useMemo } from 'react';
import type { FavoriteItem } from '../../domain/favorites/favoriteItems';
import { selectLiveBanner } from '../../domain/live/liveBanner';
import { useIsOnline, useIsScreenActive } from '../../hooks/useDeviceState';
import { liveDeparturesResource } from '../../hooks/useLiveDepartures';
import { useLiveQueries } from '../../hooks/useLiveQueries';

/** Returns one banner and one refresh for all rows. It shares the rows' queries, and so their requests. */
export function useFavoritesLiveState(items: FavoriteItem[]) {
  const isOnline = useIsOnline();
  const stopIds = useMemo(
    () =>
      items.filter(item => item.status === 'served').map(item => item.stopId),
    [items],
  );
  const { hasError, refresh } = useLiveQueries(
    liveDeparturesResource,
    stopIds,
    useIsScreenActive(),
  );
  return { banner: selectLiveBanner({ isOnline, hasError }), refresh };
}
