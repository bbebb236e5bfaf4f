import uniq from 'lodash/uniq';
import type { Bounds, Coordinates } from '../geo/coordinates';
import { getCameraBounds } from '../map/cameraBounds';
import type { Stop, Timetable } from '../timetable/model';
import type { DirectionStop } from './directionStops';
import type { RouteDirection } from './routeDirection';

export interface DirectionMap {
  /** The feed's shape, else straight lines between the stops. */
  line: Coordinates[];
  /** One for each distinct stop of the list. */
  pins: { stop: Stop; isTerminus: boolean }[];
  bounds: Bounds;
}

/** `directionStops` must not be empty. */
export function getDirectionMap(
  timetable: Timetable,
  { route, direction }: RouteDirection,
  directionStops: DirectionStop[],
): DirectionMap {
  const stops = directionStops.map(({ stop }) => stop);
  const shape = timetable.getShape(route.id, direction.id);
  return {
    line: shape.length > 1 ? shape : stops,
    pins: uniq(stops).map(stop => ({
      stop,
      isTerminus: stop === stops.at(0) || stop === stops.at(-1),
    })),
    bounds: getCameraBounds([...stops, ...shape]),
  };
}
