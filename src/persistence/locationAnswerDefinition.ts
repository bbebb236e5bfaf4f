import { string } from 'yup';
import type { PersistentValueDefinition } from './persistentValue';

const LOCATION_ANSWERS = ['none', 'granted', 'denied'] as const;

export type LocationAnswer = (typeof LOCATION_ANSWERS)[number];

/**
 * The last known answer to the location prompt, never a position. Android
 * cannot report a refusal without prompting again, so the app remembers it.
 */
export const locationAnswerDefinition: PersistentValueDefinition<LocationAnswer> =
  {
    storeName: 'cache',
    key: 'locationAnswer',
    version: 1,
    initialValue: 'none',
    parse: data =>
      string().required().oneOf(LOCATION_ANSWERS).validateSync(data),
  };
