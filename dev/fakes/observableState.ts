import type { ObservableValue } from '../../src/contexts/platformAdapters';

export interface ObservableState<State> extends ObservableValue<State> {
  update(changes: Partial<State>): void;
  getListenerCount(): number;
}

export function createObservableState<State extends object>(
  initialState: State,
): ObservableState<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getValue: () => state,
    getListenerCount: () => listeners.size,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    update(changes) {
      state = { ...state, ...changes };
      [...listeners].forEach(listener => listener());
    },
  };
}

/** Returns a view of one field that notifies only when that field changes. */
export function observeField<State, Key extends keyof State>(
  state: ObservableValue<State>,
  key: Key,
): ObservableValue<State[Key]> {
  const getValue = () => state.getValue()[key];
  return {
    getValue,
    subscribe(listener) {
      let previousValue = getValue();
      return state.subscribe(() => {
        if (getValue() !== previousValue) {
          previousValue = getValue();
          listener();
        }
      });
    },
  };
}
