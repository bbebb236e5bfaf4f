import { favoritesDefinition } from '../../src/persistence/favoritesDefinition';
import { createPersistentValue } from '../../src/persistence/persistentValue';
import type { TestPhone } from './testPhone';

/** Stores a favorite for each of `stopIds`, named by its id. Call it before the launch. */
export function storeFavorites(phone: TestPhone, stopIds: string[]): void {
  createPersistentValue(phone.storage.stores, favoritesDefinition).setValue(
    stopIds.map(stopId => ({ stopId, name: stopId, addedAt: 0 })),
  );
}
