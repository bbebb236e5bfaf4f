import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const projectRoot = path.resolve(__dirname, '../../..');

/** Renders `svg` at its own width and height to `outputPath`, relative to the project root. */
export async function writePng(
  outputPath: string,
  svg: string,
  { isOpaque = false } = {},
): Promise<void> {
  const absolutePath = path.join(projectRoot, outputPath);
  await mkdir(path.dirname(absolutePath), { recursive: true });
  const image = sharp(Buffer.from(svg));
  await (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(absolutePath);
  console.log(outputPath);
}
