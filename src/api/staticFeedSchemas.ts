import { array, mixed, object, type Schema } from 'yup';
import type { RouteRecord, StopRecord, TripRecord } from '../domain/feed/model';
import { parseNumber } from '../domain/feed/parseFields';
import type { DirectionId } from '../domain/timetable/model';
import {
  idSchema,
  isoDateSchema,
  latitudeSchema,
  longitudeSchema,
  textSchema,
} from './fieldSchemas';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Line breaks, tabs and no-break spaces would disturb a row's layout and the A–Z order. */
const singleLineSchema = textSchema.transform(value =>
  typeof value === 'string' ? value.replace(/\s+/g, ' ') : value,
);

const directionIdSchema = mixed(
  (value): value is DirectionId => value === 0 || value === 1,
)
  .transform(parseNumber)
  .required();

const daysOfWeekSchema = mixed(
  (value): value is number[] =>
    Array.isArray(value) && value.every(day => WEEKDAYS.includes(day)),
)
  .transform(value => (Array.isArray(value) ? value.map(parseNumber) : value))
  .required();

/** A list whose elements the conversion checks. An absent list is empty. */
const uncheckedListSchema = mixed((value): value is unknown[] =>
  Array.isArray(value),
)
  .transform(value => value ?? [])
  .default(() => []);

export const stopSchema: Schema<StopRecord> = object({
  id: idSchema,
  code: singleLineSchema,
  name: singleLineSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  bearing: singleLineSchema,
});

const directionSchema = object({
  id: directionIdSchema,
  label: singleLineSchema,
  stopIds: uncheckedListSchema,
  shape: uncheckedListSchema,
});

export const routeSchema: Schema<RouteRecord> = object({
  id: idSchema,
  code: singleLineSchema,
  name: singleLineSchema,
  directions: array(directionSchema).required(),
});

export const tripSchema: Schema<TripRecord> = object({
  id: idSchema,
  routeId: idSchema,
  directionId: directionIdSchema,
  daysOfWeek: daysOfWeekSchema,
  validFrom: isoDateSchema,
  validTo: isoDateSchema,
  stopTimes: uncheckedListSchema,
});

/**
 * Returns `record` as `schema` casts it, or undefined when it is invalid. `cast`
 * runs type checks only and is several times faster than `validateSync`, so every
 * rule of the schemas above is a type check; a `test` or `min` would be ignored.
 */
export function castRecord<Value>(
  schema: Schema<Value>,
  record: unknown,
): Value | undefined {
  try {
    return schema.cast(record, { stripUnknown: true });
  } catch {
    return undefined;
  }
}
