import { joinMetadata } from '../text/joinText';
import type { Stop } from './model';

const COMPASS_BEARINGS = new Map([
  ['N', 'Northbound'],
  ['NE', 'Northeastbound'],
  ['E', 'Eastbound'],
  ['SE', 'Southeastbound'],
  ['S', 'Southbound'],
  ['SW', 'Southwestbound'],
  ['W', 'Westbound'],
  ['NW', 'Northwestbound'],
]);

/** Returns "KIN · Northbound", which distinguishes stops with one name. May be empty. */
export function formatStopDetails({ code, bearing }: Stop): string {
  return joinMetadata(
    code,
    bearing && (COMPASS_BEARINGS.get(bearing.toUpperCase()) ?? bearing),
  );
}
