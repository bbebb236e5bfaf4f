import { array, mixed, type Schema } from 'yup';
import type {
  DirectionRecord,
  RouteRecord,
  StopRecord,
  TripRecord,
} from '../domain/feed/model';
import { parseNumber } from '../domain/feed/parseFields';
import type { DirectionId } from '../domain/timetable/model';
import {
  createRecordSchema,
  idSchema,
  isoDateSchema,
  latitudeSchema,
  longitudeSchema,
  textSchema,
} from './fieldSchemas';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Control characters and no-break spaces would disturb a row's layout and the A–Z order. */
const singleLineSchema = textSchema.transform(value =>
  typeof value === 'string'
    ? value.replace(/[\s\p{Cc}]+/gu, ' ').trim()
    : value,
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

export const stopSchema: Schema<StopRecord> = createRecordSchema({
  id: idSchema,
  code: singleLineSchema,
  name: singleLineSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  bearing: singleLineSchema,
});

const directionSchema = createRecordSchema({
  id: directionIdSchema,
  label: singleLineSchema,
  stopIds: uncheckedListSchema,
  shape: uncheckedListSchema,
});

/** An invalid direction becomes null, so that its route keeps the other one. */
const optionalDirectionSchema = mixed<DirectionRecord>()
  .transform(value => castRecord(directionSchema, value) ?? null)
  .nullable()
  .defined();

export const routeSchema: Schema<RouteRecord> = createRecordSchema({
  id: idSchema,
  code: singleLineSchema,
  name: singleLineSchema,
  directions: array(optionalDirectionSchema).required(),
});

export const tripSchema: Schema<TripRecord> = createRecordSchema({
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
    return schema.cast(record);
  } catch {
    return undefined;
  }
}
