import { getStop } from '../timetable/lookup';
import type { Stop, Timetable } from '../timetable/model';
import {
  findTripInstance,
  type TripInstance,
  type TripInstanceId,
} from '../timetable/tripInstance';
import { createTripPath, type TripPath } from './tripPath';

/** A trip instance with everything that depends on neither live data nor the clock. */
export interface Service {
  instance: TripInstance;
  stops: Stop[];
  path: TripPath;
  timeZone: string;
}

/** Builds the trip's geometry, so call it once per trip and timetable. */
export function findService(
  timetable: Timetable,
  id: TripInstanceId,
): Service | undefined {
  const instance = findTripInstance(timetable, id);
  if (!instance) {
    return undefined;
  }
  const { route, pattern } = instance;
  const stops = pattern.stopIds.map(stopId => getStop(timetable, stopId));
  const shape = timetable.getShape(route.id, pattern.directionId);
  return {
    instance,
    stops,
    path: createTripPath(stops, shape),
    timeZone: timetable.timeZone,
  };
}
