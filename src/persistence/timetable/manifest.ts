import { array, number, object, string } from 'yup';
import type { FeedSummary } from '../../domain/feed/model';
import type { Instant } from '../../domain/time/calendar';
import type { KeyValueStore } from '../keyValueStore';
import {
  readVersionedValue,
  writeVersionedValue,
  type StorageFormat,
} from '../versionedValue';

export const MANIFEST_KEY = 'manifest';

export interface CacheMeta {
  /** The collection's name. */
  key: string;
  fetchedAt: Instant;
  etag: string | null;
}

/** Points to the current generation. A refresh writes it last, which commits the refresh. */
export interface Manifest {
  generation: number;
  stopPageCount: number;
  /** The base URL that issued the ETags. */
  feedUrl: string;
  cacheMeta: CacheMeta[];
  summary: FeedSummary;
}

const requiredNumber = number().required();
const requiredString = string().required();

const manifestSchema = object({
  generation: requiredNumber.integer(),
  stopPageCount: requiredNumber.integer().positive(),
  feedUrl: requiredString,
  cacheMeta: array(
    object({
      key: requiredString,
      fetchedAt: requiredNumber,
      etag: string().nullable().defined(),
    }),
  )
    .min(1)
    .required(),
  summary: object({
    bounds: object({
      south: requiredNumber,
      west: requiredNumber,
      north: requiredNumber,
      east: requiredNumber,
    }).required(),
    firstValidDate: requiredString,
    lastValidDate: requiredString,
    maxScheduledMinutes: requiredNumber,
    skippedRecordCount: requiredNumber,
  }).required(),
}).required();

const manifestFormat: StorageFormat<Manifest> = {
  version: 1,
  parse: data => manifestSchema.validateSync(data, { strict: true }),
};

export function getFetchedAt({ cacheMeta }: Manifest): Instant {
  return Math.min(...cacheMeta.map(meta => meta.fetchedAt));
}

/** Returns null when the manifest is missing, corrupt or of a newer format. */
export function readManifest(store: KeyValueStore): Manifest | null {
  const result = readVersionedValue(store, MANIFEST_KEY, manifestFormat);
  return result.status === 'readable' ? result.value : null;
}

export function writeManifest(store: KeyValueStore, manifest: Manifest): void {
  writeVersionedValue(store, MANIFEST_KEY, manifestFormat, manifest);
}
