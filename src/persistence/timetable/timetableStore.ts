import attempt from 'lodash/attempt';
import { FeedError } from '../../domain/feed/feedError';
import { isFeedStale } from '../../domain/feed/isFeedStale';
import type { Timetable } from '../../domain/timetable/model';
import { getFetchedAt, readManifest, type Manifest } from './manifest';
import { openTimetable, type LazyValueName } from './openTimetable';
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
  let hasUnreadableValue = false;
  let hasRequestedRepair = false;
  let retryAt = 0;

  function setState(changes: Partial<TimetableState>) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  /** Opens the timetable of `manifest`, and clears a `manifest` that cannot be opened. */
  function openCache() {
    const timetable =
      manifest && openTimetable(store, manifest, { timeZone, onUnreadable });
    manifest = timetable && manifest;
    return { timetable, fetchedAt: manifest && getFetchedAt(manifest) };
  }

  async function onUnreadable(timetable: Timetable, valueName: LazyValueName) {
    // The lookup runs during a render, in which no state may change.
    await Promise.resolve();
    if (timetable !== state.timetable) {
      return;
    }
    hasUnreadableValue = true;
    if (valueName === 'schedule') {
      setState({
        timetable: null,
        fetchedAt: null,
        error: { kind: 'storage' },
      });
    }
    // Storage that corrupts every write would otherwise cause endless downloads.
    if (!hasRequestedRepair) {
      hasRequestedRepair = true;
      refreshIfStale();
    }
  }

  function applyManifest(newManifest: Manifest) {
    const isUnchanged = newManifest.generation === manifest?.generation;
    manifest = newManifest;
    hasUnreadableValue &&= isUnchanged;
    const cache = isUnchanged
      ? { timetable: state.timetable, fetchedAt: getFetchedAt(manifest) }
      : openCache();
    const error = cache.timetable ? null : { kind: 'storage' as const };
    setState({ ...cache, progress: null, error });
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
      const newManifest = await refreshStoredFeed(dependencies, {
        current: manifest,
        hasUnreadableValue,
        signal: controller.signal,
        onProgress: progress => setState({ progress }),
      });
      applyManifest(newManifest);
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
    const isStale =
      manifest?.feedUrl !== feedUrl ||
      hasUnreadableValue ||
      isFeedStale(getFetchedAt(manifest), getNow());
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
    reopenTimetable() {
      if (manifest && !state.timetable) {
        setState({ ...openCache(), error: null });
      }
    },
    removeOldGenerations() {
      if (state.timetable && state.progress?.phase !== 'converting') {
        // After a failure, the next launch or refresh removes the rest.
        attempt(() => removeUnusedValues(store, manifest));
      }
    },
  };
}
