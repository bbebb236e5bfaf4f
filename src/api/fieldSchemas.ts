import memoize from 'lodash/memoize';
import { mixed, object, type ObjectShape, type Schema } from 'yup';
import { FeedError } from '../domain/feed/feedError';
import {
  isLatitude,
  isLongitude,
  parseId,
  parseNumber,
} from '../domain/feed/parseFields';
import { isIsoDate, type Instant } from '../domain/time/calendar';
import { moment } from '../domain/time/zonedMoment';

// These use `mixed`, because yup's `string` and `number` coerce other JSON
// values: `true` becomes "true", and "5 2" becomes 52.

const isString = (value: unknown) => typeof value === 'string';

/** A non-empty string, or a number as a string. */
export const idSchema = mixed(isString).transform(parseId).required();

/** Trimmed text. A number becomes a string; an absent value becomes "". */
export const textSchema = mixed(isString)
  .transform(value =>
    typeof value === 'object' && value !== null
      ? value
      : String(value ?? '').trim(),
  )
  .default('');

/** Returns a schema for a number or a numeric string that satisfies `isAllowed`. */
export function createNumberSchema(isAllowed: (value: number) => boolean) {
  return mixed(
    (value): value is number => typeof value === 'number' && isAllowed(value),
  )
    .transform(value => (value === null ? null : parseNumber(value)))
    .required();
}

export const latitudeSchema = createNumberSchema(isLatitude);
export const longitudeSchema = createNumberSchema(isLongitude);

// A feed repeats few distinct dates, and moment takes about 0.1 ms for each.
const isIsoDateMemoized = memoize(isIsoDate);

export const isoDateSchema = mixed(
  (value): value is string => isString(value) && isIsoDateMemoized(value),
).required();

/**
 * Returns a schema that converts an ISO 8601 timestamp to an `Instant`. A
 * timestamp without an offset is in `timeZone`. For an optional field, append
 * `.nullable().default(null)`.
 */
export function createTimestampSchema(timeZone: string) {
  return mixed((value): value is number => Number.isFinite(value))
    .transform(value =>
      value === null ? null : parseTimestamp(value, timeZone),
    )
    .required();
}

/** The form that ECMAScript requires `Date.parse` to read. */
const TIMESTAMP_WITH_OFFSET =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{3})?)?(Z|[+-]\d\d:\d\d)$/;

function parseTimestamp(value: unknown, timeZone: string): Instant {
  if (!isString(value) || !isIsoDateMemoized(value.slice(0, 10))) {
    return NaN;
  }
  // A live response has hundreds of timestamps, too many for moment.
  return TIMESTAMP_WITH_OFFSET.test(value)
    ? Date.parse(value)
    : moment.tz(value, moment.ISO_8601, timeZone).valueOf();
}

/**
 * Returns an object schema that ignores unknown fields. yup's own `stripUnknown`
 * throws for a field named like a member of Object.prototype, such as `constructor`.
 */
export function createRecordSchema<Shape extends ObjectShape>(shape: Shape) {
  const fieldNames = Object.keys(shape);
  return object(shape).transform(
    value => value && pickFields(value, fieldNames),
  );
}

/** lodash's `pick` parses each name as a path, which is slow for a large feed. */
function pickFields(record: Record<string, unknown>, fieldNames: string[]) {
  const fields: Record<string, unknown> = {};
  fieldNames.forEach(name => {
    fields[name] = record[name];
  });
  return fields;
}

/** Returns `record` as `schema` casts it, or undefined when it is invalid. */
export function parseRecord<Value>(
  schema: Schema<Value>,
  record: unknown,
): Value | undefined {
  try {
    return schema.validateSync(record, { disableStackTrace: true });
  } catch {
    // Besides a ValidationError, yup throws a RangeError for deeply nested JSON.
    return undefined;
  }
}

/** Returns the parsed body of `path` as a list. Throws a `FeedError` for any other value. */
export function requireArray(json: unknown, path: string): unknown[] {
  if (!Array.isArray(json)) {
    throw new FeedError('invalidResponse', `${path} is not a JSON array`);
  }
  return json;
}
