import { getItem } from '../getItem';
import { formatCount } from '../text/formatCount';
import { joinMetadata } from '../text/joinText';
import { formatStopDetails } from '../timetable/formatStop';
import type { Route } from '../timetable/model';
import type { DirectionStop } from './directionStops';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const ITINERARY_SEPARATOR = ' > ';

const SERVICE_NOTES = {
  allTrips: null,
  someTrips: 'Some trips only',
  noTrips: 'No scheduled coaches on this route',
};

export interface RouteName {
  title: string;
  isItinerary: boolean;
  /** "via Limoges, Montauban"; null unless an itinerary has towns between its ends. */
  via: string | null;
}

/** Some feeds name a route by its whole itinerary, "A > B > C". The title then has the two ends. */
export function splitRouteName({ name }: Pick<Route, 'name'>): RouteName {
  const towns = name.split(ITINERARY_SEPARATOR);
  if (towns.length === 1) {
    return { title: name, isItinerary: false, via: null };
  }
  const viaTowns = towns.slice(1, -1);
  return {
    title: `${getItem(towns, 0)} to ${getItem(towns, towns.length - 1)}`,
    isItinerary: true,
    via: viaTowns.length > 0 ? `via ${viaTowns.join(', ')}` : null,
  };
}

/** Returns "8 stops · Every day". */
export function formatRouteSummary({ stopCount, daysOfWeek }: Route): string {
  return joinMetadata(
    formatCount(stopCount, 'stop'),
    formatDaysOfWeek(daysOfWeek),
  );
}

/** Returns "Every day", "Mon–Sat" or "Mon, Wed, Fri" for ascending ISO weekdays. */
export function formatDaysOfWeek(daysOfWeek: number[]): string {
  const dayCount = daysOfWeek.length;
  if (dayCount === 0) {
    return 'No scheduled coaches';
  }
  if (dayCount === WEEKDAY_NAMES.length) {
    return 'Every day';
  }
  const names = daysOfWeek.map(weekday => getItem(WEEKDAY_NAMES, weekday - 1));
  const isConsecutive =
    getItem(daysOfWeek, dayCount - 1) - getItem(daysOfWeek, 0) === dayCount - 1;
  return isConsecutive && dayCount > 2
    ? `${getItem(names, 0)}–${getItem(names, dayCount - 1)}`
    : names.join(', ');
}

/** Returns "BOE · Some trips only". May be empty. */
export function formatDirectionStopDetails({
  stop,
  servedBy,
}: DirectionStop): string {
  return joinMetadata(formatStopDetails(stop), SERVICE_NOTES[servedBy]);
}
