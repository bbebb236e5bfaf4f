import { useSyncExternalStore } from 'react';
import { useLiveFeedContext } from '../contexts/LiveFeedContext';
import type { LastKnownTrip, LastKnownTrips } from '../domain/live/lastKnown';
import { useObservedValue } from './useObservedValue';

export function useLastKnownTrips(): LastKnownTrips {
  return useObservedValue(useLiveFeedContext().lastKnownStore);
}

export function useLastKnownTrip(
  tripInstanceKey: string,
): LastKnownTrip | undefined {
  const { subscribe, getValue } = useLiveFeedContext().lastKnownStore;
  return useSyncExternalStore(subscribe, () => getValue()[tripInstanceKey]);
}
