import type { StopPattern } from '../timetable/model';

export const STOP_ROLES = ['boarding', 'alighting'] as const;

export type StopRole = (typeof STOP_ROLES)[number];

/** The stop index at which the passenger boards and alights; null when not chosen. */
export type PassengerStops = Record<StopRole, number | null>;

export const NO_PASSENGER_STOPS: PassengerStops = {
  boarding: null,
  alighting: null,
};

/** A passenger boards at a departure and alights at an arrival. */
export const CALL_KINDS_BY_ROLE = {
  boarding: 'departure',
  alighting: 'arrival',
} as const;

export function hasPassengerStop(stops: PassengerStops): boolean {
  return stops.boarding !== null || stops.alighting !== null;
}

export function findStopRole(
  stops: PassengerStops,
  stopIndex: number,
): StopRole | null {
  return STOP_ROLES.find(role => stops[role] === stopIndex) ?? null;
}

/** Nobody boards at the last stop or alights at the first. */
export function listAvailableRoles(
  { stopIds }: StopPattern,
  stopIndex: number,
): StopRole[] {
  return STOP_ROLES.filter(role =>
    role === 'boarding' ? stopIndex < stopIds.length - 1 : stopIndex > 0,
  );
}

/** Sets the stop of `role`, and clears the other stop if the two would be out of order. */
export function assignStopRole(
  stops: PassengerStops,
  role: StopRole,
  stopIndex: number | null,
): PassengerStops {
  const nextStops: PassengerStops = { ...stops, [role]: stopIndex };
  const { boarding, alighting } = nextStops;
  return boarding !== null && alighting !== null && boarding >= alighting
    ? { ...NO_PASSENGER_STOPS, [role]: stopIndex }
    : nextStops;
}

/** Resolves navigation parameters. A sequence that cannot have its role is ignored. */
export function findMarkedStops(
  pattern: StopPattern,
  fromSequence: number | undefined,
  toSequence: number | undefined,
): PassengerStops {
  function findStopIndex(role: StopRole, sequence: number | undefined) {
    const stopIndex = pattern.sequences.findIndex(value => value === sequence);
    return stopIndex !== -1 &&
      listAvailableRoles(pattern, stopIndex).includes(role)
      ? stopIndex
      : null;
  }
  return assignStopRole(
    { boarding: null, alighting: findStopIndex('alighting', toSequence) },
    'boarding',
    findStopIndex('boarding', fromSequence),
  );
}
