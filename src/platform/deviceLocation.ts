import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type {
  LocationAdapter,
  PositionResult,
} from '../contexts/platformAdapters';
import { MINUTE_MS, SECOND_MS } from '../domain/time/durations';
import {
  canRequestGps,
  checkLocationPermission,
  requestLocationPermission,
} from './locationPermission';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_POSITION_AGE_MS = MINUTE_MS;
const SUFFICIENT_ACCURACY_METERS = 500;

/** With permission granted, iOS reports PERMISSION_DENIED and Android POSITION_UNAVAILABLE. */
const SERVICES_OFF_ERROR_CODE = Platform.OS === 'ios' ? 1 : 2;

const unavailable: PositionResult = { status: 'unavailable' };

function requestPosition(enableHighAccuracy: boolean): Promise<PositionResult> {
  return new Promise(resolve => {
    // Android calls neither callback when permission is revoked during the request.
    const timer = setTimeout(
      () => resolve(unavailable),
      POSITION_TIMEOUT_MS + SECOND_MS,
    );
    function settleRequest(result: PositionResult) {
      clearTimeout(timer);
      resolve(result);
    }

    Geolocation.getCurrentPosition(
      ({ coords }) =>
        settleRequest({
          status: 'found',
          coordinates: { lat: coords.latitude, lon: coords.longitude },
          accuracyMeters: coords.accuracy,
        }),
      ({ code }) =>
        settleRequest(
          code === SERVICES_OFF_ERROR_CODE
            ? { status: 'servicesOff' }
            : unavailable,
        ),
      {
        enableHighAccuracy,
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

function canGpsImprove(result: PositionResult): boolean {
  return result.status === 'found'
    ? result.accuracyMeters > SUFFICIENT_ACCURACY_METERS
    : result.status === 'unavailable';
}

/** Tries network positioning first, which is faster than GPS and works indoors. */
async function findPosition(): Promise<PositionResult> {
  if ((await checkLocationPermission()) !== 'granted') {
    return unavailable;
  }
  const firstResult = await requestPosition(false);
  if (!canGpsImprove(firstResult) || !(await canRequestGps())) {
    return firstResult;
  }
  const gpsResult = await requestPosition(true);
  return gpsResult.status === 'found' ? gpsResult : firstResult;
}

export function createDeviceLocation(): LocationAdapter {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    // The playServices provider ignores `timeout`.
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });

  let pendingResult: Promise<PositionResult> | null = null;

  return {
    checkLocationPermission,
    requestLocationPermission,
    getPosition() {
      pendingResult ??= findPosition()
        .catch(() => unavailable)
        .finally(() => {
          pendingResult = null;
        });
      return pendingResult;
    },
  };
}
