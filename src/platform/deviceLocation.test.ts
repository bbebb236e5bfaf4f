import {
  nativeModules,
  setPermissionStatuses,
} from '../../dev/testing/nativeModules';
import { Platform } from 'react-native';
import { createDeviceLocation } from './deviceLocation';

const { getCurrentPosition, setConfiguration } = nativeModules.RNCGeolocation;

const TIMEOUT_CODE = 3;

function queuePosition(accuracy: number) {
  getCurrentPosition.mockImplementationOnce((_options, onSuccess) =>
    onSuccess({ coords: { latitude: 56, longitude: -3, accuracy } }),
  );
}

function queueError(code: number) {
  getCurrentPosition.mockImplementationOnce((_options, _onSuccess, onError) =>
    onError({ code }),
  );
}

const getPosition = () => createDeviceLocation().getPosition();

beforeEach(() => {
  jest.useFakeTimers();
  setPermissionStatuses('granted');
});

afterEach(() => jest.useRealTimers());

test('configures the library to never prompt or run in the background', () => {
  createDeviceLocation();
  expect(setConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });
});

test('returns the position with its accuracy', async () => {
  queuePosition(40);
  expect(await getPosition()).toEqual({
    status: 'found',
    coordinates: { lat: 56, lon: -3 },
    accuracyMeters: 40,
  });
});

test('requests low accuracy with a timeout and a maximum age', async () => {
  queuePosition(40);
  await getPosition();
  expect(getCurrentPosition.mock.calls.map(([options]) => options)).toEqual([
    { enableHighAccuracy: false, timeout: 10_000, maximumAge: 60_000 },
  ]);
});

test('reports that location services are off', async () => {
  queueError(Platform.OS === 'ios' ? 1 : 2);
  expect(await getPosition()).toEqual({ status: 'servicesOff' });
});

test('requests no position without permission', async () => {
  setPermissionStatuses('denied');
  expect(await getPosition()).toEqual({ status: 'unavailable' });
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test('settles when the native module never calls back', async () => {
  const result = getPosition();
  await jest.advanceTimersByTimeAsync(22_000);
  expect(await result).toEqual({ status: 'unavailable' });
});

test('shares one request between concurrent calls', async () => {
  const location = createDeviceLocation();
  queuePosition(40);
  await Promise.all([location.getPosition(), location.getPosition()]);
  expect(getCurrentPosition).toHaveBeenCalledTimes(1);
});

test('starts a new request after the previous one has settled', async () => {
  const location = createDeviceLocation();
  queuePosition(40);
  queuePosition(15);
  await location.getPosition();
  expect(await location.getPosition()).toMatchObject({ accuracyMeters: 15 });
});

if (Platform.OS === 'android') {
  test('refines an inaccurate position with GPS', async () => {
    queuePosition(2000);
    queuePosition(10);
    expect(await getPosition()).toMatchObject({ accuracyMeters: 10 });
  });

  test('uses GPS when network positioning times out', async () => {
    queueError(TIMEOUT_CODE);
    queuePosition(10);
    expect(await getPosition()).toMatchObject({ accuracyMeters: 10 });
  });

  test('keeps the inaccurate position when GPS times out', async () => {
    queuePosition(2000);
    queueError(TIMEOUT_CODE);
    expect(await getPosition()).toMatchObject({ accuracyMeters: 2000 });
  });

  test('does not request GPS with approximate permission', async () => {
    setPermissionStatuses('granted', {
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
    });
    queuePosition(2000);
    await getPosition();
    expect(getCurrentPosition).toHaveBeenCalledTimes(1);
  });
} else {
  test('reports a timeout as unavailable', async () => {
    queueError(TIMEOUT_CODE);
    expect(await getPosition()).toEqual({ status: 'unavailable' });
  });
}
