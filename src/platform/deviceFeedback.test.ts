import { nativeModules } from '../../dev/testing/nativeModules';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { setKeepAwake, triggerHaptic } from './deviceFeedback';

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('triggers %s as %s within the system setting', (kind, type) => {
  triggerHaptic(kind);
  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(type, {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});

test.each([
  [true, activateKeepAwake, deactivateKeepAwake],
  [false, deactivateKeepAwake, activateKeepAwake],
])('sets the keep-awake flag to %s', (isEnabled, called, notCalled) => {
  setKeepAwake(isEnabled);
  expect(called).toHaveBeenCalledTimes(1);
  expect(notCalled).not.toHaveBeenCalled();
});
