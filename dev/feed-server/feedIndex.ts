import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import type {
  Feed,
  FeedRoute,
  FeedStop,
  FeedTrip,
} from '../fixtures/feedTypes';
import { memoizeByIdentity } from './memoizeByIdentity';
import { parseScheduledTime } from './scheduledTime';

/** Times are minutes after the origin of the service day. */
export interface IndexedStopTime {
  stop: FeedStop;
  arrivalMinutes: number;
  departureMinutes: number;
}

export interface IndexedTrip extends Omit<FeedTrip, 'stopTimes'> {
  route: FeedRoute;
  stopTimes: IndexedStopTime[];
  startMinutes: number;
  endMinutes: number;
  destination: string;
}

export interface FeedIndex {
  timeZone: string;
  tripsById: Map<string, IndexedTrip>;
  /** Has an entry for every stop, including those without trips. */
  tripsByStopId: Map<string, Set<IndexedTrip>>;
  maxScheduledMinutes: number;
}

/**
 * Built once per `Feed` object and shared by all servers that serve it.
 * A feed directory is not validated, so its records can be null.
 */
export const getFeedIndex = memoizeByIdentity((feed: Feed): FeedIndex => {
  const stopsById = indexById(feed.stops);
  const routesById = indexById(feed.routes);
  const index: FeedIndex = {
    timeZone: feed.timeZone,
    tripsById: new Map(),
    tripsByStopId: new Map([...stopsById.keys()].map(id => [id, new Set()])),
    maxScheduledMinutes: 0,
  };
  for (const feedTrip of compact(feed.trips)) {
    const trip = indexTrip(feedTrip, stopsById, routesById);
    if (trip && !index.tripsById.has(trip.id)) {
      addTrip(index, trip);
    }
  }
  return index;
});

function indexById<Item extends { id: string }>(items: Item[]) {
  return new Map(compact(items).map(item => [item.id, item]));
}

function addTrip(index: FeedIndex, trip: IndexedTrip): void {
  index.tripsById.set(trip.id, trip);
  index.maxScheduledMinutes = Math.max(
    index.maxScheduledMinutes,
    trip.endMinutes,
  );
  for (const { stop } of trip.stopTimes) {
    index.tripsByStopId.get(stop.id)?.add(trip);
  }
}

/** Returns null for an invalid trip: `/trips` still lists it, but it has no live data. */
function indexTrip(
  trip: FeedTrip,
  stopsById: Map<string, FeedStop>,
  routesById: Map<string, FeedRoute>,
): IndexedTrip | null {
  const stopTimes: IndexedStopTime[] = [];
  for (const stopTime of sortBy(compact(trip.stopTimes), 'sequence')) {
    const stop = stopsById.get(stopTime.stopId);
    const arrivalMinutes = parseScheduledTime(stopTime.scheduledArrival);
    const departureMinutes = parseScheduledTime(stopTime.scheduledDeparture);
    if (!stop || Number.isNaN(arrivalMinutes + departureMinutes)) {
      return null;
    }
    stopTimes.push({ stop, arrivalMinutes, departureMinutes });
  }
  const route = routesById.get(trip.routeId);
  const first = stopTimes[0];
  const last = stopTimes.at(-1);
  const hasWeekdays = Array.isArray(trip.daysOfWeek);
  if (!route || !hasWeekdays || !first || !last || first === last) {
    return null;
  }
  return {
    ...trip,
    route,
    stopTimes,
    startMinutes: first.departureMinutes,
    endMinutes: last.arrivalMinutes,
    destination: last.stop.name,
  };
}
