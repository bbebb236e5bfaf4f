import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStores } from '../persistence/keyValueStore';

/** Each id is a file name on the phone; changing one abandons its data. */
export function createDeviceStores(): KeyValueStores {
  return {
    // The default strategy discards the whole instance after a checksum error.
    userData: createMMKV({
      id: 'userData',
      recoveryStrategy: 'recover-on-error',
    }),
    timetable: createMMKV({ id: 'timetable' }),
    cache: createMMKV({ id: 'cache' }),
  };
}
