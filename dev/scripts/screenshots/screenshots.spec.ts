import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from '../../../e2e/support/test';
import { getSceneOptions, listScenes, type Scene } from './scene';
import { COLOR_SCHEMES, LAYOUTS, PIXEL_RATIO } from './variants';
import { writeContactSheet } from './writeContactSheet';

const { FEED_DIRECTORY, FEED_NOW, SCREENSHOT_DIRECTORY } = process.env;
const outputDirectory = SCREENSHOT_DIRECTORY ?? 'screenshots';

function getImagePath(scene: Scene, layoutName: string, colorScheme: string) {
  return path.join(
    outputDirectory,
    scene.name,
    `${layoutName}-${colorScheme}.png`,
  );
}

for (const scene of listScenes()) {
  test.describe(scene.name, () => {
    // One worker renders all layouts of a scene, and then its contact sheet.
    test.describe.configure({ mode: 'default' });
    test.use({
      ...getSceneOptions(scene),
      ...(FEED_DIRECTORY && { feed: FEED_DIRECTORY }),
      ...(FEED_NOW && { now: FEED_NOW }),
      deviceScaleFactor: PIXEL_RATIO,
    });

    for (const { name, width, height, insets, fontScale } of LAYOUTS) {
      test(`@${name}`, async ({ preview, page }) => {
        await page.setViewportSize({ width, height });
        await preview.setInsets(insets);
        await preview.updatePhone({ fontScale });
        await scene.arrange({ preview, page });
        // The pointer would leave a hover state, which a phone does not have.
        await page.mouse.move(0, 0);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await preview.waitForNetworkIdle();
          await page.screenshot({
            path: getImagePath(scene, name, colorScheme),
            animations: 'disabled',
          });
        }
      });
    }

    test.afterAll(async () => {
      const rows = COLOR_SCHEMES.map(colorScheme =>
        LAYOUTS.map(({ name }) =>
          getImagePath(scene, name, colorScheme),
        ).filter(existsSync),
      );
      if (rows.flat().length > 0) {
        await writeContactSheet(
          rows,
          path.join(outputDirectory, `${scene.name}.png`),
        );
      }
    });
  });
}
