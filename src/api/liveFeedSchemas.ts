import compact from 'lodash/compact';
import { array, mixed } from 'yup';
import { FeedError } from '../domain/feed/feedError';
import type { LiveDeparture, LiveTrip, TripStatus } from '../domain/live/model';
import { floorToMinute } from '../domain/time/floorToMinute';
import type { TripInstanceId } from '../domain/timetable/tripInstance';
import { feedPaths } from './feedPaths';
import {
  createNumberSchema,
  createRecordSchema,
  createTimestampSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  parseRecord,
  requireArray,
  textSchema,
} from './fieldSchemas';

const TRIP_STATUSES: TripStatus[] = [
  'scheduled',
  'running',
  'completed',
  'cancelled',
];

/** Both functions skip an invalid part, and throw a `FeedError` for an unusable response. */
export function createLiveFeedParser(timeZone: string) {
  const timestampSchema = createTimestampSchema(timeZone);
  const optionalTimestampSchema = timestampSchema.nullable().default(null);
  const tripSchema = createRecordSchema({
    tripId: idSchema,
    serviceDate: textSchema,
    status: mixed<TripStatus>().oneOf(TRIP_STATUSES).required(),
    vehicle: mixed().nullable(),
    expected: array().nullable(),
    fetchedAt: timestampSchema,
  }).required();
  const vehicleSchema = createRecordSchema({
    lat: latitudeSchema,
    lon: longitudeSchema,
    heading: createNumberSchema(Number.isFinite).nullable().default(null),
    recordedAt: timestampSchema,
  });
  const predictionSchema = createRecordSchema({
    stopId: idSchema,
    expectedArrival: optionalTimestampSchema,
    expectedDeparture: optionalTimestampSchema,
  });
  const departureSchema = createRecordSchema({
    tripId: idSchema,
    routeCode: textSchema,
    destination: textSchema,
    scheduled: timestampSchema,
    expected: optionalTimestampSchema,
    status: textSchema,
  });

  function parseLiveTrip(json: unknown, id: TripInstanceId): LiveTrip {
    const path = feedPaths.liveTrip(id);
    const trip = parseRecord(tripSchema, json);
    if (!trip) {
      throw new FeedError('invalidResponse', `${path} is not a LiveTrip`);
    }
    if (trip.tripId !== id.tripId || trip.serviceDate !== id.serviceDate) {
      throw new FeedError(
        'invalidResponse',
        `${path} returned tripId "${trip.tripId}" and serviceDate "${trip.serviceDate}"`,
      );
    }
    return {
      ...trip,
      vehicle: parseRecord(vehicleSchema, trip.vehicle ?? null) ?? null,
      expected: compact(
        trip.expected?.map(record => parseRecord(predictionSchema, record)),
      ),
    };
  }

  function parseDepartures(json: unknown, stopId: string): LiveDeparture[] {
    const path = feedPaths.departures(stopId);
    const records = requireArray(json, path);
    const departures = compact(
      records.map(record => parseRecord(departureSchema, record)),
    );
    if (departures.length === 0 && records.length > 0) {
      throw new FeedError('invalidResponse', `${path} has no valid Departure`);
    }
    // The app classifies delays itself, so it reads `status` for cancellations only.
    return departures.map(({ status, ...departure }) => ({
      ...departure,
      // The timetable drops seconds, and the two are matched by this instant.
      scheduled: floorToMinute(departure.scheduled),
      isCancelled: status === 'cancelled',
    }));
  }

  return { parseLiveTrip, parseDepartures };
}
