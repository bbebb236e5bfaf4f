import { useTimetableStore } from '../contexts/TimetableContext';
import { useTimetableState } from './useTimetable';

/** Returns the refresh action without subscribing to the refresh state. */
export function useRefreshTimetable(): () => Promise<boolean> {
  return useTimetableStore().refreshTimetable;
}

/** Returns the refresh state without its progress, which changes many times a second. */
export function useTimetableRefresh() {
  return {
    fetchedAt: useTimetableState(state => state.fetchedAt),
    isRefreshing: useTimetableState(state => state.progress !== null),
    error: useTimetableState(state => state.error),
    refreshTimetable: useRefreshTimetable(),
  };
}
