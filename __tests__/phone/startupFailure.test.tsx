import {
  environmentValues,
  nativeModules,
  resetNativeModules,
} from '../../dev/testing/nativeModules';
import { render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { PhoneRoot } from '../../src/platform/startup/PhoneRoot';
import { loadEntryPoint } from './loadEntryPoint';

const hideLaunchScreen = nativeModules.RNBootSplash.hide;

describe('with an invalid configuration', () => {
  let Root: ComponentType;

  beforeAll(() => {
    resetNativeModules();
    delete environmentValues.OPERATOR_FEED_URL;
    Root = loadEntryPoint();
  });

  test('names the missing value', () => {
    render(<Root />);
    expect(
      screen.getByText('.env: OPERATOR_FEED_URL is missing'),
    ).toBeOnTheScreen();
  });

  test('hides the launch screen', () => {
    render(<Root />);
    expect(hideLaunchScreen).toHaveBeenCalledTimes(1);
  });
});

describe('when the first render throws', () => {
  function FailingApp(): never {
    throw new Error('Storage is unreadable');
  }

  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    render(
      <PhoneRoot>
        <FailingApp />
      </PhoneRoot>,
    );
  });

  test('shows the error', () => {
    expect(screen.getByText('Storage is unreadable')).toBeOnTheScreen();
  });

  test('hides the launch screen', () => {
    expect(hideLaunchScreen).toHaveBeenCalledTimes(1);
  });
});
