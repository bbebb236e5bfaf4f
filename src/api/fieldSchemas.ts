import memoize from 'lodash/memoize';
import { mixed, ValidationError, type Schema } from 'yup';
import { FeedError } from '../domain/feed/feedError';
import {
  isLatitude,
  isLongitude,
  parseId,
  parseNumber,
} from '../domain/feed/parseFields';
import { isIsoDate } from '../domain/time/calendar';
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
    .transform(value => {
      if (value === null) {
        return null;
      }
      return isString(value)
        ? moment.tz(value, moment.ISO_8601, timeZone).valueOf()
        : NaN;
    })
    .required();
}

/** Returns `record` as `schema` casts it, or undefined when it is invalid. */
export function parseRecord<Value>(
  schema: Schema<Value>,
  record: unknown,
): Value | undefined {
  try {
    return schema.validateSync(record, {
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    // yup prints a rejected value, which overflows the stack for deeply nested JSON.
    if (ValidationError.isError(error) || error instanceof RangeError) {
      return undefined;
    }
    throw error;
  }
}

/** Returns the parsed body of `path` as a list. Throws a `FeedError` for any other value. */
export function requireArray(json: unknown, path: string): unknown[] {
  if (!Array.isArray(json)) {
    throw new FeedError('invalidResponse', `${path} is not a JSON array`);
  }
  return json;
}
