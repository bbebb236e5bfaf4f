import { getDistanceMeters, type Coordinates } from '../geo/coordinates';
import { formatDistance } from '../stops/formatDistance';

/** What the screens know about the user's position. */
export type UserLocation =
  | { status: 'found'; coordinates: Coordinates; isApproximate: boolean }
  /** A permission check, the prompt or the first position is pending. */
  | { status: 'locating' }
  /** A prompt is possible, but only the user's own action may show it. */
  | { status: 'notRequested' }
  | { status: 'denied' | 'servicesOff' | 'unavailable' };

/** Phones that may share only an approximate position report a kilometer or more. */
const MAX_PRECISE_ACCURACY_METERS = 500;
/** Smaller changes are mostly noise, which would reorder Nearest under the user's finger. */
const MIN_MOVEMENT_METERS = 20;

/** Returns `previous` itself when the new position is practically the same. */
export function applyPosition(
  previous: UserLocation,
  coordinates: Coordinates,
  accuracyMeters: number,
): UserLocation {
  const isApproximate = accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
  const isUnchanged =
    previous.status === 'found' &&
    previous.isApproximate === isApproximate &&
    getDistanceMeters(previous.coordinates, coordinates) < MIN_MOVEMENT_METERS;
  return isUnchanged
    ? previous
    : { status: 'found', coordinates, isApproximate };
}

export function getUserCoordinates(location: UserLocation): Coordinates | null {
  return location.status === 'found' ? location.coordinates : null;
}

/** Returns "950 m", or "~2.0 km" from an approximate position; null without a position. */
export function formatDistanceFromUser(
  location: UserLocation,
  target: Coordinates,
): string | null {
  if (location.status !== 'found') {
    return null;
  }
  const meters = getDistanceMeters(location.coordinates, target);
  return `${location.isApproximate ? '~' : ''}${formatDistance(meters)}`;
}
