import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { getLocalDate, type IsoDate } from '../domain/time/calendar';
import { useClockSelector } from './useClockSelector';

/** Returns the current date in the operator's time zone; it changes at midnight. */
export function useToday(): IsoDate {
  const { timeZone } = usePlatformAdapters().configuration;
  return useClockSelector(now => getLocalDate(now, timeZone));
}
