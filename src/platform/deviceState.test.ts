import { emitAppState, nativeModules } from '../../dev/testing/nativeModules';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';
import { observeIsForeground, observeIsOnline } from './deviceState';

describe('observeIsForeground', () => {
  test('is false in the background', () => {
    const isForeground = observeIsForeground();
    emitAppState('background');
    expect(isForeground.getValue()).toBe(false);
  });

  test('notifies on a return from the background', () => {
    const isForeground = observeIsForeground();
    emitAppState('background');
    const values: boolean[] = [];
    isForeground.subscribe(() => values.push(isForeground.getValue()));
    emitAppState('active');
    expect(values).toEqual([true]);
  });

  test('does not notify while a prompt makes the app inactive', () => {
    const listener = jest.fn();
    observeIsForeground().subscribe(listener);
    emitAppState('inactive');
    emitAppState('active');
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not notify a removed listener', () => {
    const listener = jest.fn();
    const unsubscribe = observeIsForeground().subscribe(listener);
    unsubscribe();
    emitAppState('background');
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('observeIsOnline', () => {
  let fetchSpy: jest.SpyInstance;

  beforeEach(() => {
    fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error());
  });

  async function startObserving() {
    const isOnline = observeIsOnline();
    await waitForNextTurn();
    return isOnline;
  }

  test.each([
    [{ isConnected: false }, false],
    [{ isConnected: null }, true],
    [{ isConnected: true, isInternetReachable: false }, true],
  ])('maps the network state %j to %s', async (state, expected) => {
    const isOnline = await startObserving();
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    expect(isOnline.getValue()).toBe(expected);
  });

  test('reads a change from the background when the app becomes active', async () => {
    const isOnline = await startObserving();
    nativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
      isConnected: false,
    });
    emitAppState('active');
    await waitForNextTurn();
    expect(isOnline.getValue()).toBe(false);
  });

  test('sends no reachability request', async () => {
    await startObserving();
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});
