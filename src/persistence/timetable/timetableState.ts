import type { FeedError } from '../../domain/feed/feedError';
import type { Instant } from '../../domain/time/calendar';
import type { Timetable } from '../../domain/timetable/model';

export type RefreshProgress =
  | { phase: 'downloading'; receivedBytes: number }
  | { phase: 'converting'; fraction: number };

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
  /** Restores a timetable that an unreadable schedule closed, until a lookup needs that schedule again. */
  reopenTimetable(): void;
  /** Call it once nothing reads from an earlier `timetable`. */
  removeOldGenerations(): void;
}
