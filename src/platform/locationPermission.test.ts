import {
  nativeModules,
  setPermissionStatuses,
} from '../../dev/testing/nativeModules';
import { Platform } from 'react-native';
import {
  checkLocationPermission,
  requestLocationPermission,
} from './locationPermission';

const { RNPermissions } = nativeModules;

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the checked status %s to %s', async (status, expected) => {
  setPermissionStatuses(status);
  expect(await checkLocationPermission()).toBe(expected);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('maps the requested status %s to %s', async (status, expected) => {
  setPermissionStatuses(status);
  expect(await requestLocationPermission()).toBe(expected);
});

test('checks without a prompt', async () => {
  await checkLocationPermission();
  expect(RNPermissions.request).not.toHaveBeenCalled();
  expect(RNPermissions.requestMultiple).not.toHaveBeenCalled();
});

test('resolves as denied when the native request rejects', async () => {
  RNPermissions.request.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));
  RNPermissions.requestMultiple.mockRejectedValue(
    new Error('E_INVALID_ACTIVITY'),
  );
  expect(await requestLocationPermission()).toBe('denied');
});

if (Platform.OS === 'android') {
  test('requests fine and coarse location in one prompt', async () => {
    await requestLocationPermission();
    expect(RNPermissions.requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });

  test('treats approximate location as granted', async () => {
    setPermissionStatuses('blocked', {
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    });
    expect(await requestLocationPermission()).toBe('granted');
  });
} else {
  test('requests when-in-use location only', async () => {
    await requestLocationPermission();
    expect(RNPermissions.request.mock.calls).toEqual([
      ['ios.permission.LOCATION_WHEN_IN_USE'],
    ]);
  });
}
