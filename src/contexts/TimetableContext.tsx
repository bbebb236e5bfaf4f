import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { useIsForeground, useIsOnline } from '../hooks/useDeviceState';
import { useFeedClient } from '../hooks/useFeedClient';
import type { TimetableStore } from '../persistence/timetable/timetableState';
import { createTimetableStore } from '../persistence/timetable/timetableStore';
import { usePlatformAdapters } from './PlatformAdaptersContext';
import { useRequiredContext } from './useRequiredContext';

const TimetableContext = createContext<TimetableStore | null>(null);

/** Opens the cached timetable, and refreshes a stale one at launch, on foreground and on reconnection. */
export function TimetableProvider({ children }: PropsWithChildren) {
  const { configuration, clock, stores, isOnline } = usePlatformAdapters();
  const client = useFeedClient('operatorFeedUrl');
  const isForeground = useIsForeground();
  const isConnected = useIsOnline();
  const [timetableStore] = useState(() =>
    createTimetableStore({
      store: stores.timetable,
      client,
      feedUrl: configuration.operatorFeedUrl,
      timeZone: configuration.timeZone,
      getNow: () => clock.getNow(),
      isOnline: isOnline.getValue,
    }),
  );

  const timetable = useSyncExternalStore(
    timetableStore.subscribe,
    () => timetableStore.getState().timetable,
  );

  // This runs after every consumer has rendered with the new timetable.
  useEffect(() => {
    timetableStore.removeOldGenerations();
  }, [timetableStore, timetable]);

  useEffect(() => {
    if (isForeground && isConnected) {
      timetableStore.refreshIfStale();
    }
  }, [timetableStore, isForeground, isConnected]);

  useEffect(() => timetableStore.abortRefresh, [timetableStore]);

  return <TimetableContext value={timetableStore}>{children}</TimetableContext>;
}

export function useTimetableStore(): TimetableStore {
  return useRequiredContext(TimetableContext, 'TimetableProvider');
}
