import { createContext, useSyncExternalStore } from 'react';
import { useTimetableStore } from '../contexts/TimetableContext';
import { useRequiredContext } from '../contexts/useRequiredContext';
import type { Timetable } from '../domain/timetable/model';
import type { TimetableState } from '../persistence/timetable/timetableState';

/** `TimetableGate` provides it, so that its children never observe a missing timetable. */
export const LoadedTimetableContext = createContext<Timetable | null>(null);

/** Returns the timetable to a component inside `TimetableGate`. */
export function useTimetable(): Timetable {
  return useRequiredContext(LoadedTimetableContext, 'TimetableGate');
}

/** Returns null until a timetable is cached, and while an unreadable one is replaced. */
export function useOptionalTimetable(): Timetable | null {
  return useTimetableState(state => state.timetable);
}

/** Re-renders the caller only when the result of `select` changes. */
export function useTimetableState<Result>(
  select: (state: TimetableState) => Result,
): Result {
  const { subscribe, getState } = useTimetableStore();
  return useSyncExternalStore(subscribe, () => select(getState()));
}
