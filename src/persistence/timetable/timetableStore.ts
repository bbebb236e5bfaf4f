import attempt from 'lodash/attempt';
import { FeedError } from '../../domain/feed/feedError';
import { isFeedStale } from '../../domain/feed/isFeedStale';
import type { Timetable } from '../../domain/timetable/model';
import { getFetchedAt, readManifest } from './manifest';
import { openTimetable } from './openTimetable';
import { refreshStoredFeed, type FeedDependencies } from './refreshStoredFeed';
import type { TimetableState, TimetableStore } from './timetableState';
import { removeUnusedValues } from './writeGeneration';

interface StoreDependencies extends FeedDependencies {
  timeZone: string;
  isOnline(): boolean;
}

export function createTimetableStore(
  dependencies: StoreDependencies,
): TimetableStore {
  const { store, feedUrl, timeZone, getNow, isOnline } = dependencies;
  const listeners = new Set<() => void>();
  let manifest = readManifest(store);
  let state: TimetableState = { ...openCache(), progress: null, error: null };
  let runningRefresh: Promise<boolean> | null = null;
  let controller: AbortController | null = null;
  let isStaleCheckQueued = false;
  let hasDiscardedTimetable = false;
  let retryAt = 0;

  function setState(changes: Partial<TimetableState>) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function openCache() {
    const timetable =
      manifest && openTimetable(store, manifest, { timeZone, onUnreadable });
    const fetchedAt = timetable && manifest && getFetchedAt(manifest);
    return { timetable, fetchedAt };
  }

  function onUnreadable(timetable: Timetable) {
    // The lookup runs during a render, in which no state may change.
    queueMicrotask(() => timetable === state.timetable && discardTimetable());
  }

  function discardTimetable() {
    setState({ timetable: null, fetchedAt: null, error: { kind: 'storage' } });
    // Storage that corrupts every write would otherwise cause endless downloads.
    if (!hasDiscardedTimetable) {
      hasDiscardedTimetable = true;
      refreshIfStale();
    }
  }

  async function runRefresh(): Promise<boolean> {
    if (!isOnline()) {
      setState({ error: { kind: 'offline' } });
      return false;
    }
    const current = state.timetable && manifest;
    controller = new AbortController();
    setState({
      progress: { phase: 'downloading', receivedBytes: 0 },
      error: null,
    });
    try {
      manifest = await refreshStoredFeed(dependencies, {
        current,
        signal: controller.signal,
        onProgress: progress => setState({ progress }),
      });
      const cache =
        manifest.generation === current?.generation
          ? { timetable: state.timetable, fetchedAt: getFetchedAt(manifest) }
          : openCache();
      const error = cache.timetable ? null : { kind: 'storage' as const };
      setState({ ...cache, progress: null, error });
    } catch (cause) {
      if (cause instanceof FeedError) {
        retryAt = cause.retryAfterMs ? getNow() + cause.retryAfterMs : 0;
        setState({ progress: null, error: { kind: 'feed', cause } });
      } else {
        setState({ progress: null, error: { kind: 'storage' } });
      }
    }
    controller.abort();
    return state.error === null;
  }

  function refreshTimetable() {
    runningRefresh ??= runRefresh().finally(() => {
      runningRefresh = null;
      if (isStaleCheckQueued) {
        refreshIfStale();
      }
    });
    return runningRefresh;
  }

  function refreshIfStale() {
    // The running refresh may be about to fail on the connection that was lost.
    isStaleCheckQueued = runningRefresh !== null;
    const { timetable, fetchedAt } = state;
    const isStale =
      timetable === null ||
      fetchedAt === null ||
      manifest?.feedUrl !== feedUrl ||
      isFeedStale(fetchedAt, getNow());
    if (isStale && getNow() >= retryAt) {
      refreshTimetable();
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    refreshTimetable,
    refreshIfStale,
    abortRefresh() {
      isStaleCheckQueued = false;
      controller?.abort();
    },
    removeOldGenerations() {
      if (state.timetable && state.progress?.phase !== 'converting') {
        // After a failure, the next launch or refresh removes the rest.
        attempt(() => removeUnusedValues(store, manifest));
      }
    },
  };
}
