import type { Page } from '@playwright/test';
import type { KeyValueStores } from '../../../src/persistence/keyValueStore';

/** Makes each later write of the running app to `storeName` throw, as on a full disk. */
export async function failStoreWrites(
  page: Page,
  storeName: keyof KeyValueStores,
): Promise<void> {
  await page.evaluate(name => {
    Object.assign(window.previewControls?.phone.adapters.stores[name] ?? {}, {
      set() {
        throw new Error(`Injected write failure: ${name}`);
      },
    });
  }, storeName);
}
