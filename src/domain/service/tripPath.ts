import minBy from 'lodash/minBy';
import { getDistanceMeters, type Coordinates } from '../geo/coordinates';
import { getItem } from '../getItem';
import {
  createPolyline,
  getMetersAlong,
  getProjectedPoint,
  listPasses,
  type Polyline,
  type Projection,
} from './polyline';

/** Nearly every stop is this close to the shape, and a narrow search is three times faster. */
const USUAL_STOP_OFFSET_METERS = 50;
/** A stop that is farther than this from the shape is joined by straight lines. */
const MAX_STOP_OFFSET_METERS = 300;
/** Costs are comparable with a stop's offset from the shape, in meters. */
const COST_PER_SHAPE_METER = 0.1;
const STRAIGHT_LEG_BASE_COST = 1000;

/** The line that one trip follows, from its first stop to its last. */
export interface TripPath {
  line: Polyline;
  /** Index into `line.points` of each stop. */
  stopPointIndexes: number[];
  /** Distance along `line` from its start to each stop. */
  stopMeters: number[];
}

/** The cheapest assignment of passes to the stops up to and including `stop`. */
interface StopMatch {
  stop: Coordinates;
  /** Null for a stop that is off the shape. */
  pass: Projection | null;
  previous: StopMatch | null;
  followsShape: boolean;
  totalCost: number;
}

/**
 * Cuts the legs between consecutive `stops` out of the direction's `shape`. A leg
 * that the shape does not cover is a straight line. The Viterbi algorithm chooses
 * among several passes of one stop, so that loops keep their order.
 */
export function createTripPath(
  stops: Coordinates[],
  shapePoints: Coordinates[],
): TripPath {
  const shape = createPolyline(shapePoints);
  let matches: StopMatch[] = [];
  for (const stop of stops) {
    const previousMatches = matches;
    matches = listStopPasses(shape, stop).map(pass =>
      matchStop(shape, stop, pass, previousMatches),
    );
  }

  const points: Coordinates[] = [];
  const stopPointIndexes: number[] = [];
  for (const match of listMatchChain(minBy(matches, 'totalCost'))) {
    points.push(...listLegPoints(shape, match), match.stop);
    stopPointIndexes.push(points.length - 1);
  }
  const line = createPolyline(points);
  const stopMeters = stopPointIndexes.map(index =>
    getItem(line.cumulativeMeters, index),
  );
  return { line, stopPointIndexes, stopMeters };
}

/** Returns `[null]` for a stop that is off the shape. */
function listStopPasses(shape: Polyline, stop: Coordinates) {
  for (const radius of [USUAL_STOP_OFFSET_METERS, MAX_STOP_OFFSET_METERS]) {
    const passes = listPasses(shape, stop, radius);
    if (passes.length > 0) {
      return passes;
    }
  }
  return [null];
}

function matchStop(
  shape: Polyline,
  stop: Coordinates,
  pass: Projection | null,
  previousMatches: StopMatch[],
): StopMatch {
  const offsetCost = pass?.offsetMeters ?? 0;
  const options = previousMatches.map(previous => {
    const shapeCost = getShapeLegCost(shape, previous.pass, pass);
    const straightCost =
      STRAIGHT_LEG_BASE_COST + getDistanceMeters(previous.stop, stop);
    return {
      stop,
      pass,
      previous,
      followsShape: shapeCost < straightCost,
      totalCost:
        previous.totalCost + offsetCost + Math.min(shapeCost, straightCost),
    };
  });
  return (
    minBy(options, option => option.totalCost) ?? {
      stop,
      pass,
      previous: null,
      followsShape: false,
      totalCost: offsetCost,
    }
  );
}

/** Infinity when the shape does not lead forward from `from` to `to`. */
function getShapeLegCost(
  shape: Polyline,
  from: Projection | null,
  to: Projection | null,
): number {
  const meters =
    from && to ? getMetersAlong(shape, to) - getMetersAlong(shape, from) : -1;
  return meters >= 0 ? meters * COST_PER_SHAPE_METER : Infinity;
}

function listMatchChain(lastMatch: StopMatch | undefined): StopMatch[] {
  const chain: StopMatch[] = [];
  for (let match = lastMatch ?? null; match; match = match.previous) {
    chain.push(match);
  }
  return chain.reverse();
}

/** Returns the shape's points between the previous stop and the stop of `match`. */
function listLegPoints(shape: Polyline, match: StopMatch): Coordinates[] {
  const from = match.previous?.pass;
  const to = match.pass;
  if (!match.followsShape || !from || !to) {
    return [];
  }
  return [
    getProjectedPoint(shape, from),
    ...shape.points.slice(from.segmentIndex + 1, to.segmentIndex + 1),
    getProjectedPoint(shape, to),
  ];
}
