import countBy from 'lodash/countBy';
import { isStopServed } from '../stops/nearestStops';
import { formatStopDetails } from '../timetable/formatStop';
import type { Stop, Timetable } from '../timetable/model';
import type { Favorite } from './favorites';

export type FavoriteItem = {
  stopId: string;
  name: string;
  /** The code and the bearing when another favorite has the same name, else empty. */
  details: string;
} & (
  | { status: 'served'; stop: Stop }
  | { status: 'unserved' | 'removed' | 'noTimetable' }
);

/** Joins each favorite with its stop. Only a loaded timetable can mark one as removed. */
export function listFavoriteItems(
  favorites: Favorite[],
  timetable: Timetable | null,
): FavoriteItem[] {
  const countsByName = countBy(favorites, favorite => favorite.name);
  return favorites.map(({ stopId, name }) => {
    const stop = timetable?.findStop(stopId);
    if (!stop) {
      const status = timetable ? 'removed' : 'noTimetable';
      return { stopId, name, details: '', status };
    }
    const details = countsByName[name] === 1 ? '' : formatStopDetails(stop);
    return isStopServed(stop)
      ? { stopId, name: stop.name, details, status: 'served', stop }
      : { stopId, name: stop.name, details, status: 'unserved' };
  });
}
