import { array, number, object, string } from 'yup';
import type { SavedTrip } from '../domain/savedTrips/savedTrip';
import type { PersistentValueDefinition } from './persistentValue';

const callSchema = object({
  stopId: string().required(),
  name: string().defined(),
  scheduled: number().required(),
});

const reminderSchema = object({
  leadMinutes: number().required(),
  createdAt: number().required(),
});

const stopSchema = callSchema
  .shape({ reminder: reminderSchema.nullable().defined() })
  .nullable()
  .defined();

const savedTripsSchema = array(
  object({
    tripId: string().required(),
    serviceDate: string().required(),
    routeId: string().required(),
    routeCode: string().defined(),
    directionLabel: string().defined(),
    startsAt: number().required(),
    lastCall: callSchema.required(),
    boarding: stopSchema,
    alighting: stopSchema,
  }).required(),
).required();

export const savedTripsDefinition: PersistentValueDefinition<SavedTrip[]> = {
  storeName: 'userData',
  key: 'savedTrips',
  version: 1,
  initialValue: [],
  parse: data => savedTripsSchema.validateSync(data, { strict: true }),
};
