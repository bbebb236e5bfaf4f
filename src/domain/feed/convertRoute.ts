import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import { getItem } from '../getItem';
import type { DirectionId, StopPattern } from '../timetable/model';
import type {
  ConvertedRoute,
  DirectionRecord,
  FlatShape,
  RouteRecord,
  StopRecord,
  StopsById,
} from './model';
import {
  isKnownPosition,
  isLatitude,
  isLongitude,
  parseId,
  parseNumber,
} from './parseFields';

/** `skippedCount` counts the directions, stop references and shape points that were left out. */
export function convertRoute(
  record: RouteRecord,
  patterns: StopPattern[],
  stopsById: StopsById,
): ConvertedRoute & { skippedCount: number } {
  const directions = uniqBy(compact(record.directions), 'id')
    .sort((first, second) => first.id - second.id)
    .map(direction => convertDirection(direction, patterns, stopsById));
  const weekdays = new Set(
    patterns.flatMap(({ trips }) => trips.flatMap(trip => trip.daysOfWeek)),
  );
  return {
    route: {
      id: record.id,
      code: record.code,
      name: record.name || getItem(directions, 0).label,
      directions: directions.map(({ id, label }) => ({ id, label })),
      stopCount: Math.max(...directions.map(({ stopCount }) => stopCount)),
      daysOfWeek: [...weekdays].sort((first, second) => first - second),
    },
    schedule: {
      directions: directions.map(({ id, stopIds }) => ({ id, stopIds })),
      patterns,
    },
    shapes: directions.map(({ id, shape }) => ({ directionId: id, shape })),
    skippedCount: directions.reduce(
      (count, direction) => count + direction.skippedCount,
      record.directions.length - directions.length,
    ),
  };
}

function convertDirection(
  record: DirectionRecord,
  patterns: StopPattern[],
  stopsById: StopsById,
) {
  const stopIds = record.stopIds
    .map(parseId)
    .filter((id): id is string => id !== undefined && stopsById.has(id));
  const calledStopIds = patterns
    .filter(pattern => pattern.directionId === record.id)
    .flatMap(pattern => pattern.stopIds);
  const terminus = stopsById.get(stopIds.at(-1) ?? calledStopIds.at(-1) ?? '');
  const shape = convertShape(record.shape);
  return {
    id: record.id,
    label: record.label || formatDefaultLabel(record.id, terminus),
    stopIds,
    stopCount: new Set([...stopIds, ...calledStopIds]).size,
    shape,
    skippedCount:
      record.stopIds.length -
      stopIds.length +
      (record.shape.length - shape.length / 2),
  };
}

function formatDefaultLabel(id: DirectionId, terminus?: StopRecord): string {
  if (terminus) {
    return `To ${terminus.name}`;
  }
  return id === 0 ? 'Outbound' : 'Return';
}

function convertShape(points: unknown[]): FlatShape {
  const shape: FlatShape = [];
  for (const point of points) {
    if (Array.isArray(point)) {
      const lat = parseNumber(point[0]);
      const lon = parseNumber(point[1]);
      if (isLatitude(lat) && isLongitude(lon) && isKnownPosition(lat, lon)) {
        shape.push(lat, lon);
      }
    }
  }
  return shape;
}
