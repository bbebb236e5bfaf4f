import type { TripInstanceId } from '../timetable/tripInstance';

export const LINK_PREFIX = 'waypost://';

export function createTripUrl({ tripId, serviceDate }: TripInstanceId): string {
  return `${LINK_PREFIX}trips/${encodeURIComponent(tripId)}/${serviceDate}`;
}
