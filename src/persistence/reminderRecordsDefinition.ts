import mapValues from 'lodash/mapValues';
import { number, object, string } from 'yup';
import type { ReminderRecords } from '../domain/savedTrips/reminderChanges';
import type { PersistentValueDefinition } from './persistentValue';

const recordSchema = object({
  triggerAt: number().required(),
  postponedTo: number(),
  earlyDelayMs: number(),
  body: string().required(),
}).required();

/** A cache keeps a value in memory after a failed write, so a full disk repeats no reminder. */
export const reminderRecordsDefinition: PersistentValueDefinition<ReminderRecords> =
  {
    storeName: 'cache',
    key: 'reminderRecords',
    version: 1,
    initialValue: {},
    parse: data =>
      mapValues(object().required().validateSync(data), record =>
        recordSchema.validateSync(record, { strict: true }),
      ),
  };
