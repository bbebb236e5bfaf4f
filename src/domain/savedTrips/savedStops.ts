import minBy from 'lodash/minBy';
import { getItem } from '../getItem';
import {
  CALL_KINDS_BY_ROLE,
  listAvailableRoles,
  NO_PASSENGER_STOPS,
  STOP_ROLES,
  type PassengerStops,
  type StopRole,
} from '../service/passengerStops';
import type { Service } from '../service/service';
import type { StopTimes } from '../service/stopTimes';
import type { Instant } from '../time/calendar';
import { getStop } from '../timetable/lookup';
import type { Timetable } from '../timetable/model';
import { listCallIndexes } from '../timetable/stopCalls';
import {
  findTripInstance,
  getDirectionLabel,
  getScheduledArrival,
  getScheduledDeparture,
  getTripInstanceId,
  type TripInstance,
} from '../timetable/tripInstance';
import {
  isRetentionOver,
  type SavedCall,
  type SavedStop,
  type SavedTrip,
} from './savedTrip';

const SCHEDULED_TIME_GETTERS = {
  boarding: getScheduledDeparture,
  alighting: getScheduledArrival,
};

/** Finds each saved stop in the trip: the call at that stop with the nearest scheduled time. */
export function findSavedStopIndexes(
  instance: TripInstance,
  trip: SavedTrip | undefined,
): PassengerStops {
  function findStopIndex(role: StopRole, stop: SavedStop) {
    return minBy(
      listCallIndexes(instance.pattern, stop.stopId, CALL_KINDS_BY_ROLE[role]),
      index =>
        Math.abs(
          SCHEDULED_TIME_GETTERS[role](instance, index) - stop.scheduled,
        ),
    );
  }
  if (!trip) {
    return NO_PASSENGER_STOPS;
  }
  const { boarding, alighting } = trip;
  return {
    boarding: (boarding && findStopIndex('boarding', boarding)) ?? null,
    alighting: (alighting && findStopIndex('alighting', alighting)) ?? null,
  };
}

/** Returns a saved stop at which the trip no longer calls. */
export function findRemovedStop(
  instance: TripInstance,
  trip: SavedTrip,
): SavedStop | null {
  const indexes = findSavedStopIndexes(instance, trip);
  const role = STOP_ROLES.find(each => trip[each] && indexes[each] === null);
  return role ? trip[role] : null;
}

/** Omits alighting at a stop that was reached so long ago that the trip would clear itself at once. */
export function listSelectableRoles(
  { instance }: Service,
  stopTimes: StopTimes[],
  stopIndex: number,
  now: Instant,
): StopRole[] {
  const { arrival } = getItem(stopTimes, stopIndex);
  return listAvailableRoles(instance.pattern, stopIndex).filter(
    role => role === 'boarding' || !isRetentionOver(arrival.estimated, now),
  );
}

/** Builds the saved trip for `passengerStops`. A stop that `previous` also has keeps its reminder. */
export function createSavedTrip(
  { instance, stops }: Pick<Service, 'instance' | 'stops'>,
  passengerStops: PassengerStops,
  previous?: SavedTrip,
): SavedTrip {
  const previousStops = findSavedStopIndexes(instance, previous);

  function createCall(role: StopRole, stopIndex: number): SavedCall {
    const { id, name } = getItem(stops, stopIndex);
    return {
      stopId: id,
      name,
      scheduled: SCHEDULED_TIME_GETTERS[role](instance, stopIndex),
    };
  }

  function createStop(role: StopRole): SavedStop | null {
    const stopIndex = passengerStops[role];
    const previousStop =
      stopIndex === previousStops[role] ? (previous?.[role] ?? null) : null;
    // A stop that has left the trip has no index. It stays saved, since it may return.
    return stopIndex === null
      ? previousStop
      : {
          ...createCall(role, stopIndex),
          reminder: previousStop?.reminder ?? null,
        };
  }

  return {
    ...getTripInstanceId(instance),
    routeId: instance.route.id,
    routeCode: instance.route.code,
    directionLabel: getDirectionLabel(instance),
    startsAt: getScheduledDeparture(instance, 0),
    lastCall: createCall('alighting', instance.pattern.stopIds.length - 1),
    boarding: createStop('boarding'),
    alighting: createStop('alighting'),
  };
}

/** Updates the saved names and times from `timetable`. A trip that it lacks is unchanged. */
export function refreshSavedTrip(
  timetable: Timetable,
  trip: SavedTrip,
): SavedTrip {
  const instance = findTripInstance(timetable, trip);
  if (!instance) {
    return trip;
  }
  const stops = instance.pattern.stopIds.map(id => getStop(timetable, id));
  const savedStops = findSavedStopIndexes(instance, trip);
  return createSavedTrip({ instance, stops }, savedStops, trip);
}
