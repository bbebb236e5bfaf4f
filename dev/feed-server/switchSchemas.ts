import { array, boolean, number, object, string, type ObjectShape } from 'yup';
import { RESOURCES } from './switches';

export const MAX_DELAY_SECONDS = 48 * 3600;
const MAX_LATENCY_MS = 3_600_000;

/** Rejects unknown keys and casts nothing, so a misspelled switch is an error. */
function createStrictSchema<Shape extends ObjectShape>(shape: Shape) {
  return object(shape).strict().noUnknown('Unknown keys: ${unknown}');
}

const responseSwitchesSchema = createStrictSchema({
  errorStatus: number().integer().min(400).max(599),
  retryAfterSeconds: number().integer().min(0),
  latencyMs: number().min(0).max(MAX_LATENCY_MS),
  isHanging: boolean(),
  isTruncated: boolean(),
  isCaptivePortal: boolean(),
  rawBody: string(),
  isNotModified: boolean(),
});

export const tripSwitchesSchema = createStrictSchema({
  delaySeconds: number()
    .min(-MAX_DELAY_SECONDS)
    .max(MAX_DELAY_SECONDS)
    .nullable(),
  isCancelled: boolean().nullable(),
  isUntracked: boolean().nullable(),
  status: string()
    .oneOf(['scheduled', 'running', 'completed', 'cancelled'])
    .nullable(),
  vehiclePosition: createStrictSchema({
    lat: number().min(-90).max(90).required(),
    lon: number().min(-180).max(180).required(),
    heading: number().min(0).max(360).nullable(),
  }).nullable(),
  vehicleProgress: number().min(0).max(1).nullable(),
  vehicleAgeSeconds: number().min(0).max(MAX_DELAY_SECONDS).nullable(),
  isVehicleHidden: boolean().nullable(),
});

export const newPostSchema = createStrictSchema({
  text: string().required(),
  url: string().nullable(),
});

export const switchesSchema = createStrictSchema({
  ...Object.fromEntries(
    RESOURCES.map(resource => [resource, responseSwitchesSchema]),
  ),
  allResources: responseSwitchesSchema,
  allTrips: tripSwitchesSchema,
  removedStopIds: array(string().required()),
  addedPosts: array(
    newPostSchema.shape({
      id: string().required(),
      createdAt: string().required(),
    }),
  ),
});

export const clockSchema = createStrictSchema({
  now: string()
    .required()
    .datetime({ allowOffset: true })
    .test('is-instant', 'now must be an existing date and time', now =>
      Number.isFinite(Date.parse(now)),
    ),
});
