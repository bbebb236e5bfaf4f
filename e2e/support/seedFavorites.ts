import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { favoritesDefinition } from '../../src/persistence/favoritesDefinition';
import { createPersistentValue } from '../../src/persistence/persistentValue';
import type { PreviewPage } from './PreviewPage';

/** Stores `stops` as favorites for the next `preview.open`; much faster than starring each. */
export async function seedFavorites(
  preview: PreviewPage,
  stops: { id: string; name: string }[],
): Promise<void> {
  const { stores } = createFakeStorage();
  const { key } = favoritesDefinition;
  createPersistentValue(stores, favoritesDefinition).setValue(
    stops.map(({ id, name }) => ({ stopId: id, name, addedAt: 0 })),
  );
  await preview.open('more');
  await preview.page.evaluate(
    entry =>
      window.previewControls?.phone.adapters.stores.userData.set(
        entry.key,
        entry.text,
      ),
    { key, text: stores.userData.getString(key) ?? '' },
  );
}
