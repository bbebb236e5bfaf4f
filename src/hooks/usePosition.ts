import { useCallback, useRef, useState } from 'react';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import {
  applyPosition,
  type UserLocation,
} from '../domain/location/userLocation';
import { MINUTE_MS } from '../domain/time/durations';

/** A passenger on a coach is far from a position that is older than this. */
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

const LOCATING: UserLocation = { status: 'locating' };

/** Holds the last position, in memory only, for `LocationProvider`. */
export function usePosition() {
  const { clock, location } = usePlatformAdapters();
  const [position, setPosition] = useState(LOCATING);
  const foundAt = useRef(-Infinity);

  /** Keeps showing the last result while it runs, and a recent position if it times out. */
  const refreshPosition = useCallback(async () => {
    const isRecent = clock.getNow() - foundAt.current <= MAX_POSITION_AGE_MS;
    if (!isRecent) {
      setPosition(last => (last.status === 'found' ? LOCATING : last));
    }
    const result = await location.getPosition();
    if (result.status === 'found') {
      foundAt.current = clock.getNow();
      setPosition(last =>
        applyPosition(last, result.coordinates, result.accuracyMeters),
      );
    } else {
      const canKeepPosition = isRecent && result.status === 'unavailable';
      setPosition(last =>
        last.status === result.status ||
        (last.status === 'found' && canKeepPosition)
          ? last
          : result,
      );
    }
  }, [clock, location]);

  const retryPosition = useCallback(() => {
    setPosition(LOCATING);
    refreshPosition();
  }, [refreshPosition]);

  return { position, refreshPosition, retryPosition };
}
