import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { getSceneOptions, listScenes } from '../dev/scripts/screenshots/scene';
import { COLOR_SCHEMES } from '../dev/scripts/screenshots/variants';
import { expect, test } from './support/test';

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

for (const scene of listScenes()) {
  test.describe(scene.name, () => {
    test.use(getSceneOptions(scene));

    test('has no serious accessibility violation', async ({
      preview,
      page,
    }) => {
      // A color in mid-transition would fail the contrast rule.
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await scene.arrange({ preview, page });

      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await preview.waitForNetworkIdle();
        expect(await listSeriousViolations(page), colorScheme).toEqual([]);
      }
    });
  });
}
