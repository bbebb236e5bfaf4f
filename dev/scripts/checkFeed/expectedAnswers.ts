import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { array, number, object, string, type InferType } from 'yup';

const requiredString = string().defined();
const requiredNumber = number().required();

const departureSchema = object({
  stopId: requiredString,
  now: requiredString,
  expectedDepartures: array(
    object({
      tripId: requiredString,
      serviceDate: requiredString,
      sequence: requiredNumber,
      scheduled: requiredString,
    }),
  ).required(),
  expectedNextScheduled: requiredString.nullable(),
});

const timetableSchema = object({
  routeId: requiredString,
  directionId: requiredNumber,
  serviceDate: requiredString,
  expectedTripIds: array(requiredString).required(),
});

const searchSchema = object({
  query: requiredString,
  expectedStopIds: array(requiredString).required(),
});

const nearestSchema = object({
  lat: requiredNumber,
  lon: requiredNumber,
  expectedDistancesMeters: array(requiredNumber).required(),
});

const answersSchema = object({
  departures: array(departureSchema).default([]),
  timetables: array(timetableSchema).default([]),
  searches: array(searchSchema).default([]),
  nearest: array(nearestSchema).default([]),
});

export type ExpectedAnswers = InferType<typeof answersSchema>;

/** Returns null when `directory` has no `expected.json`. */
export function readExpectedAnswers(directory: string): ExpectedAnswers | null {
  const filePath = path.join(directory, 'expected.json');
  if (!existsSync(filePath)) {
    return null;
  }
  try {
    return answersSchema.validateSync(
      JSON.parse(readFileSync(filePath, 'utf8')),
    );
  } catch (error) {
    throw new Error(`"${filePath}" is invalid: ${error}`);
  }
}
