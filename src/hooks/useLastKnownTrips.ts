import { useLiveFeedContext } from '../contexts/LiveFeedContext';
import type { LastKnownTrip, LastKnownTrips } from '../domain/live/lastKnown';
import { useObservedSelector, useObservedValue } from './useObservedValue';

export function useLastKnownTrips(): LastKnownTrips {
  return useObservedValue(useLiveFeedContext().lastKnownStore);
}

export function useLastKnownTrip(
  tripInstanceKey: string,
): LastKnownTrip | undefined {
  const { lastKnownStore } = useLiveFeedContext();
  return useObservedSelector(lastKnownStore, trips => trips[tripInstanceKey]);
}
