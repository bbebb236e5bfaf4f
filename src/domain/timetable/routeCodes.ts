import uniqBy from 'lodash/uniqBy';
import type { Route } from './model';

export type RouteLabel = Pick<Route, 'id' | 'code'>;

const MAX_CHIP_CODE_LENGTH = 5;

/** Shortens a code to fit a chip: "BlaBlaCar Bus" gives "BBCB", "Citylink" gives "City…". */
export function abbreviateRouteCode(code: string): string {
  if (code.length <= MAX_CHIP_CODE_LENGTH) {
    return code;
  }
  const initials = code.match(/\p{Lu}|\d+/gu)?.join('') ?? '';
  return initials.length >= 2 && initials.length <= MAX_CHIP_CODE_LENGTH
    ? initials
    : `${code.slice(0, MAX_CHIP_CODE_LENGTH - 1)}…`;
}

/** Returns the first route of each distinct code. */
export function listDistinctRoutes<Item extends RouteLabel>(
  routes: readonly Item[],
): Item[] {
  return uniqBy(routes, route => route.code);
}
