import { useEffect } from 'react';
import { useLocationContext } from '../contexts/LocationContext';
import type { UserLocation } from '../domain/location/userLocation';
import { SECOND_MS } from '../domain/time/durations';
import { useIsScreenActive } from './useDeviceState';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the user's location, and refreshes it while the screen is active. Never prompts. */
export function useUserLocation(): UserLocation {
  const { permission, location, refreshPosition } = useLocationContext();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isScreenActive || permission !== 'granted') {
      return;
    }
    refreshPosition();
    const timer = setInterval(refreshPosition, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenActive, permission, refreshPosition]);

  return location;
}
