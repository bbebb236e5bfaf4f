import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { createLiveFeed, type LiveFeed } from '../api/liveFeed';
import { useFeedClient } from '../hooks/useFeedClient';
import {
  createLastKnownStore,
  lastKnownTripsDefinition,
  type LastKnownStore,
} from '../persistence/lastKnownStore';
import { usePersistentValue } from './PersistentValuesContext';
import { usePlatformAdapters } from './PlatformAdaptersContext';
import { useRequiredContext } from './useRequiredContext';

interface LiveFeedContextValue {
  liveFeed: LiveFeed;
  lastKnownStore: LastKnownStore;
  /** Trips that the cache lacked and that have had their one timetable refresh. */
  refreshedTripIds: Set<string>;
}

const LiveFeedContext = createContext<LiveFeedContextValue | null>(null);

/** Holds the live state that all screens share. */
export function LiveFeedProvider({ children }: PropsWithChildren) {
  const { configuration, clock, isForeground } = usePlatformAdapters();
  const client = useFeedClient('operatorFeedUrl');
  const storedTrips = usePersistentValue(lastKnownTripsDefinition);
  const [value] = useState(() => ({
    liveFeed: createLiveFeed(client, configuration.timeZone, () =>
      clock.getNow(),
    ),
    lastKnownStore: createLastKnownStore(storedTrips),
    refreshedTripIds: new Set<string>(),
  }));
  // The phone can end the process at any time once the app is in the background.
  useEffect(
    () => isForeground.subscribe(value.lastKnownStore.flush),
    [isForeground, value],
  );
  return <LiveFeedContext value={value}>{children}</LiveFeedContext>;
}

export function useLiveFeedContext(): LiveFeedContextValue {
  return useRequiredContext(LiveFeedContext, 'LiveFeedProvider');
}
