import type { TripInstanceId } from '../domain/timetable/tripInstance';

/** Every provider path. `posts` belongs to the social feed, the others to the operator feed. */
export const feedPaths = {
  stops: '/stops',
  routes: '/routes',
  trips: '/trips',
  liveTrip: ({ tripId, serviceDate }: TripInstanceId) =>
    `/trips/${encodeURIComponent(tripId)}/live?date=${encodeURIComponent(serviceDate)}`,
  departures: (stopId: string) =>
    `/stops/${encodeURIComponent(stopId)}/departures`,
  posts: '/posts',
} as const;
