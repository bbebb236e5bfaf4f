import { createContext, useMemo, type PropsWithChildren } from 'react';
import type { UserLocation } from '../domain/location/userLocation';
import {
  useLocationPermission,
  type PermissionState,
} from '../hooks/useLocationPermission';
import { usePosition } from '../hooks/usePosition';
import { useRequiredContext } from './useRequiredContext';

interface LocationContextValue {
  permission: PermissionState;
  location: UserLocation;
  /** Prompts unless the user has already answered. Call it only for the user's own action. */
  requestPermission(): Promise<void>;
  refreshPosition(): Promise<void>;
  /** Shows `locating` and requests the position again. */
  retryPosition(): void;
}

const LocationContext = createContext<LocationContextValue | null>(null);

export function LocationProvider({ children }: PropsWithChildren) {
  const { permission, requestPermission } = useLocationPermission();
  const { position, refreshPosition, retryPosition } = usePosition();
  const value = useMemo<LocationContextValue>(
    () => ({
      permission,
      location:
        permission === 'granted'
          ? position
          : { status: permission === 'pending' ? 'locating' : permission },
      requestPermission,
      refreshPosition,
      retryPosition,
    }),
    [permission, position, refreshPosition, requestPermission, retryPosition],
  );
  return <LocationContext value={value}>{children}</LocationContext>;
}

/** Reads the location without refreshing it. See also `useUserLocation`. */
export function useLocationContext(): LocationContextValue {
  return useRequiredContext(LocationContext, 'LocationProvider');
}
