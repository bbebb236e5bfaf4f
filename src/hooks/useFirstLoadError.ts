import type { RefreshError } from '../persistence/timetable/timetableState';
import { useIsOnline } from './useDeviceState';
import { useTimetableState } from './useTimetable';

const OFFLINE_ERROR: RefreshError = { kind: 'offline' };

/** Returns why there is no timetable; null when one is cached or is downloading. */
export function useFirstLoadError(): RefreshError | null {
  const isOnline = useIsOnline();
  return useTimetableState(({ timetable, progress, error }) => {
    if (timetable || progress) {
      return null;
    }
    return isOnline ? error : OFFLINE_ERROR;
  });
}
