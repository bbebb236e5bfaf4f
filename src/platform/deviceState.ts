import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ObservableValue } from '../contexts/platformAdapters';

/** Mirrors a native event source for the life of the process, and notifies only on a change. */
function observeFlag(
  initialValue: boolean,
  listenToSource: (setValue: (value: boolean) => void) => void,
): ObservableValue<boolean> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  listenToSource(value => {
    if (value !== currentValue) {
      currentValue = value;
      listeners.forEach(listener => listener());
    }
  });
  return {
    getValue: () => currentValue,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** iOS is `inactive` under a prompt or Control Center, where the app is still visible. */
export function observeIsForeground(): ObservableValue<boolean> {
  return observeFlag(AppState.currentState !== 'background', setValue =>
    AppState.addEventListener('change', state =>
      setValue(state !== 'background'),
    ),
  );
}

/** Call once: `NetInfo.configure` discards earlier listeners. */
export function observeIsOnline(): ObservableValue<boolean> {
  // The default probe polls a Google host. Without it, `isInternetReachable` is always false on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS reports no change that happens in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });

  return observeFlag(true, setValue =>
    NetInfo.addEventListener(state => setValue(state.isConnected !== false)),
  );
}
