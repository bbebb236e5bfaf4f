/* global jest */
require('react-native-reanimated').setUpTests();

// Libraries pass dependency lists to Reanimated's hooks for the sake of the web.
// Reanimated warns at each call site, and its logger has no filter by message.
const IGNORED_WARNING =
  '[Reanimated] Dependencies should only be used on the web';
const { warn } = console;
console.warn = (...parameters) => {
  if (!String(parameters[0]).startsWith(IGNORED_WARNING)) {
    warn(...parameters);
  }
};

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
