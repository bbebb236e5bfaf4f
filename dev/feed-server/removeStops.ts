import type { Feed } from '../fixtures/feedTypes';

/** Returns `feed` without `stopIds`, and without the trips left with fewer than two stops. */
export function removeStops(feed: Feed, stopIds: string[]): Feed {
  if (stopIds.length === 0) {
    return feed;
  }
  const isKept = (stopId: string) => !stopIds.includes(stopId);
  return {
    ...feed,
    stops: feed.stops.filter(stop => isKept(stop.id)),
    routes: feed.routes.map(route => ({
      ...route,
      directions: route.directions.map(direction => ({
        ...direction,
        stopIds: direction.stopIds.filter(isKept),
      })),
    })),
    trips: feed.trips
      .map(trip => ({
        ...trip,
        stopTimes: trip.stopTimes.filter(({ stopId }) => isKept(stopId)),
      }))
      .filter(trip => trip.stopTimes.length >= 2),
  };
}
