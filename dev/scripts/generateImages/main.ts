import { generateAndroidIcons } from './generateAndroidIcons';
import { generateIosIcon } from './generateIosIcon';
import { generateLaunchLogos } from './generateLaunchLogos';

/** Each generator overwrites committed image files. */
const generators = [generateIosIcon, generateAndroidIcons, generateLaunchLogos];

async function generateImages(): Promise<void> {
  for (const generate of generators) {
    await generate();
  }
}

generateImages();
