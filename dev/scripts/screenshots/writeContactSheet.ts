import sharp, { type OverlayOptions } from 'sharp';

const GAP = 32;
const BACKGROUND = '#8b93a5';

/** Writes the images of `rows` as one grid. */
export async function writeContactSheet(
  rows: string[][],
  outputPath: string,
): Promise<void> {
  const images: OverlayOptions[] = [];
  let sheetWidth = 0;
  let top = GAP;
  for (const row of rows) {
    let left = GAP;
    let rowHeight = 0;
    for (const input of row) {
      const { width, height } = await sharp(input).metadata();
      images.push({ input, left, top });
      left += width + GAP;
      rowHeight = Math.max(rowHeight, height);
    }
    sheetWidth = Math.max(sheetWidth, left);
    top += rowHeight + GAP;
  }
  await sharp({
    create: {
      width: sheetWidth,
      height: top,
      channels: 3,
      background: BACKGROUND,
    },
  })
    .composite(images)
    .toFile(outputPath);
}
