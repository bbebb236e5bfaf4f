import { FeedError } from '../../domain/feed/feedError';
import type { Instant } from '../../domain/time/calendar';
import { DAY_MS } from '../../domain/time/durations';
import type { Timetable } from '../../domain/timetable/model';
import { readManifest, type Manifest } from './manifest';
import { openTimetable } from './openTimetable';
import {
  refreshStoredFeed,
  type FeedDependencies,
  type RefreshProgress,
} from './refreshStoredFeed';

export type RefreshError =
  { kind: 'offline' | 'storage' } | { kind: 'feed'; cause: FeedError };

export interface TimetableState {
  timetable: Timetable | null;
  /** When the feed last confirmed `timetable`; null without one. */
  fetchedAt: Instant | null;
  /** Null unless a refresh is running. */
  progress: RefreshProgress | null;
  /** The failure of the last refresh; null while one is running. */
  error: RefreshError | null;
}

/** The timetable in use and its refresh. All functions work unbound. */
export interface TimetableStore {
  getState(): TimetableState;
  subscribe(listener: () => void): () => void;
  /** Joins a running refresh. Resolves to whether it succeeded, and never rejects. */
  refreshTimetable(): Promise<boolean>;
  /** Refreshes a missing or stale timetable, unless Retry-After forbids it. */
  refreshIfStale(): void;
  abortRefresh(): void;
}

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
  let state: TimetableState = {
    ...openManifest(manifest),
    progress: null,
    error: null,
  };
  let runningRefresh: Promise<boolean> | null = null;
  let controller: AbortController | null = null;
  let retryAt = 0;

  function setState(changes: Partial<TimetableState>) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function openManifest(stored: Manifest | null) {
    const timetable =
      stored && openTimetable(store, stored, { timeZone, onUnreadable });
    return {
      timetable,
      fetchedAt: timetable && stored && getFetchedAt(stored),
    };
  }

  function onUnreadable(timetable: Timetable) {
    // The lookup runs during a render, in which no state may change.
    queueMicrotask(() => {
      if (timetable === state.timetable) {
        setState({ timetable: null, fetchedAt: null });
        refreshIfStale();
      }
    });
  }

  async function runRefresh(): Promise<boolean> {
    if (!isOnline()) {
      setState({ error: { kind: 'offline' } });
      return false;
    }
    controller = new AbortController();
    setState({
      progress: { phase: 'downloading', receivedBytes: 0 },
      error: null,
    });
    try {
      const current = state.timetable && manifest;
      manifest = await refreshStoredFeed(dependencies, {
        current,
        signal: controller.signal,
        onProgress: progress => setState({ progress }),
      });
      setState(
        manifest.generation === current?.generation
          ? { fetchedAt: getFetchedAt(manifest), progress: null }
          : { ...openManifest(manifest), progress: null },
      );
      return true;
    } catch (error) {
      const isFeedError = error instanceof FeedError;
      retryAt = getNow() + ((isFeedError && error.retryAfterMs) || 0);
      setState({
        progress: null,
        error: isFeedError
          ? { kind: 'feed', cause: error }
          : { kind: 'storage' },
      });
      return false;
    } finally {
      controller.abort();
    }
  }

  function refreshTimetable() {
    runningRefresh ??= runRefresh().finally(() => {
      runningRefresh = null;
    });
    return runningRefresh;
  }

  function refreshIfStale() {
    const now = getNow();
    const { fetchedAt } = state;
    const isFresh =
      fetchedAt !== null &&
      manifest?.feedUrl === feedUrl &&
      now >= fetchedAt &&
      now - fetchedAt <= DAY_MS;
    if (!isFresh && now >= retryAt) {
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
    abortRefresh: () => controller?.abort(),
  };
}

function getFetchedAt({ cacheMeta }: Manifest): Instant {
  return Math.min(...cacheMeta.map(meta => meta.fetchedAt));
}
