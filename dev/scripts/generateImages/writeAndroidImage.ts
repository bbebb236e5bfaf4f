import { drawAppMark, type AppMarkStyle } from './drawAppMark';
import { writePng } from './writePng';

const scalesByDensity = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

export interface AndroidImage extends AppMarkStyle {
  resourceType: 'mipmap' | 'drawable';
  name: string;
  sizeDp: number;
}

/** Writes one PNG per screen density. */
export async function writeAndroidImage(image: AndroidImage): Promise<void> {
  for (const [density, scale] of Object.entries(scalesByDensity)) {
    await writePng(
      `android/app/src/main/res/${image.resourceType}-${density}/${image.name}.png`,
      drawAppMark(image.sizeDp * scale, image),
    );
  }
}
