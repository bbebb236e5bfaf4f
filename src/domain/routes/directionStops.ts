import sortBy from 'lodash/sortBy';
import { getStop } from '../timetable/lookup';
import type { Stop, StopPattern, Timetable } from '../timetable/model';
import { alignStopOrder, mergeStopOrders } from './mergeStopOrders';
import { listDirectionPatterns, type RouteDirection } from './routeDirection';

/** One position in a direction's merged stop order. A loop lists a stop twice. */
export interface DirectionStop {
  /** Unique within the direction. */
  key: string;
  stop: Stop;
  /** For each pattern that calls at this position, the index into its `stopIds`. */
  stopIndexByPattern: Map<StopPattern, number>;
  servedBy: 'allTrips' | 'someTrips' | 'noTrips';
}

/** Merges the published stop order and all stop patterns, keeping each pattern's order. */
export function listDirectionStops(
  timetable: Timetable,
  routeDirection: RouteDirection,
): DirectionStop[] {
  const patterns = listDirectionPatterns(timetable, routeDirection);
  const longestFirst = sortBy(patterns, pattern => -pattern.stopIds.length);
  const mergedStopIds = mergeStopOrders([
    listPublishedStopIds(timetable, routeDirection),
    ...longestFirst.map(pattern => pattern.stopIds),
  ]);
  const alignments = patterns.map(pattern => ({
    pattern,
    mergedIndexes: alignStopOrder(pattern.stopIds, mergedStopIds),
  }));
  const servedStopIds = new Set(patterns.flatMap(pattern => pattern.stopIds));

  return mergedStopIds.flatMap((stopId, mergedIndex) => {
    const stopIndexByPattern = new Map<StopPattern, number>();
    for (const { pattern, mergedIndexes } of alignments) {
      const stopIndex = mergedIndexes.indexOf(mergedIndex);
      if (stopIndex !== -1) {
        stopIndexByPattern.set(pattern, stopIndex);
      }
    }
    // A published order that no trip follows leaves an unused copy of a served stop.
    if (stopIndexByPattern.size === 0 && servedStopIds.has(stopId)) {
      return [];
    }
    return {
      key: `${mergedIndex}/${stopId}`,
      stop: getStop(timetable, stopId),
      stopIndexByPattern,
      servedBy: classifyService(stopIndexByPattern.size, patterns.length),
    };
  });
}

export function countDistinctStops(directionStops: DirectionStop[]): number {
  return new Set(directionStops.map(({ stop }) => stop.id)).size;
}

function listPublishedStopIds(
  timetable: Timetable,
  { route, direction }: RouteDirection,
): string[] {
  const { directions } = timetable.getRouteSchedule(route.id);
  return directions.find(({ id }) => id === direction.id)?.stopIds ?? [];
}

function classifyService(
  callingPatternCount: number,
  patternCount: number,
): DirectionStop['servedBy'] {
  if (callingPatternCount === 0) {
    return 'noTrips';
  }
  return callingPatternCount === patternCount ? 'allTrips' : 'someTrips';
}
