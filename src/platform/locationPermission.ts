import { Platform } from 'react-native';
import {
  check,
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationPermission } from '../contexts/platformAdapters';

/** Android 12 requires both in one request, and the user may grant coarse alone. */
const locationPermissions: Permission[] =
  Platform.OS === 'android'
    ? [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];

/** Android rejects when no activity is attached; that result contains no status. */
function listStatuses(
  result: Promise<Record<string, PermissionStatus>>,
): Promise<PermissionStatus[]> {
  return result.then(Object.values, () => []);
}

export async function checkLocationPermission(): Promise<LocationPermission> {
  const statuses = await listStatuses(checkMultiple(locationPermissions));
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  // The library's DENIED means that a request can still prompt.
  return statuses.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
}

export async function requestLocationPermission(): Promise<
  'granted' | 'denied'
> {
  const statuses = await listStatuses(requestMultiple(locationPermissions));
  return statuses.includes(RESULTS.GRANTED) ? 'granted' : 'denied';
}

/** Android uses GPS only on request and with fine permission; iOS chooses the source itself. */
export async function canRequestGps(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === RESULTS.GRANTED
  );
}
