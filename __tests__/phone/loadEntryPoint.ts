import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
// Loaded ahead of index.js, so that compiling the app does not count toward a test timeout.
import '../../App';
import '../../src/platform/createDeviceAdapters';

/** Evaluates index.js, once per test file, and returns the component that it registers as "Waypost". */
export function loadEntryPoint(): ComponentType {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const registration = registerComponent.mock.calls.find(
    ([name]) => name === 'Waypost',
  );
  if (!registration) {
    throw new Error('index.js registered no component named Waypost');
  }
  return registration[1]();
}
