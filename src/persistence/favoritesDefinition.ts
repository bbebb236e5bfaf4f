import { array, number, object, string } from 'yup';
import type { Favorite } from '../domain/favorites/favorites';
import type { PersistentValueDefinition } from './persistentValue';

const favoritesSchema = array(
  object({
    stopId: string().required(),
    name: string().defined(),
    addedAt: number().required(),
  }),
).required();

export const favoritesDefinition: PersistentValueDefinition<Favorite[]> = {
  storeName: 'userData',
  key: 'favorites',
  version: 1,
  initialValue: [],
  parse: data => favoritesSchema.validateSync(data, { strict: true }),
};
