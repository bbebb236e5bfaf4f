import '../../dev/testing/nativeModules';
import { createMMKV } from 'react-native-mmkv';
import { createDeviceStores } from './deviceStores';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

test('opens three instances and recovers only the user data after an error', () => {
  createDeviceStores();
  expect(jest.mocked(createMMKV).mock.calls).toEqual([
    [{ id: 'userData', recoveryStrategy: 'recover-on-error' }],
    [{ id: 'timetable' }],
    [{ id: 'cache' }],
  ]);
});

test('reads a value only from the store that it was written to', () => {
  const { userData, cache } = createDeviceStores();
  userData.set('key', 'value');
  expect(userData.getString('key')).toBe('value');
  expect(cache.getString('key')).toBeUndefined();
});

test('omits a removed key after a trim', () => {
  const { timetable } = createDeviceStores();
  timetable.set('old', '1');
  timetable.set('new', '2');
  timetable.remove('old');
  timetable.trim();
  expect(timetable.getAllKeys()).toEqual(['new']);
});

test('throws when a write fails', () => {
  expect(() => createDeviceStores().cache.set('', 'value')).toThrow('key');
});
