import attempt from 'lodash/attempt';
import get from 'lodash/get';
import { ValidationError, type Schema } from 'yup';
import {
  castRecord,
  routeSchema,
  stopSchema,
  tripSchema,
} from '../../../src/api/staticFeedSchemas';
import {
  COLLECTION_NAMES,
  type CollectionName,
} from '../../../src/domain/feed/model';
import type { Feed } from '../../fixtures/feedTypes';

const MAX_ERRORS_PER_COLLECTION = 5;

const schemas: Record<CollectionName, Schema> = {
  stops: stopSchema,
  routes: routeSchema,
  trips: tripSchema,
};

/** Describes the first records of each collection that the app's schemas reject. */
export function listSchemaErrors(feed: Feed): string[] {
  return COLLECTION_NAMES.flatMap(name =>
    [...feed[name].entries()]
      .filter(([, record]) => !castRecord(schemas[name], record))
      .slice(0, MAX_ERRORS_PER_COLLECTION)
      .map(
        ([index, record]) =>
          `${name}[${index}]: ${describeError(schemas[name], record)}`,
      ),
  );
}

function describeError(schema: Schema, record: unknown): string {
  const error = attempt(() => schema.validateSync(record));
  return ValidationError.isError(error) && error.path
    ? `${error.path} is invalid: ${JSON.stringify(get(record, error.path))}`
    : 'the record is invalid';
}
