import { generateAndroidIcons } from './generateAndroidIcons';
import { generateIosIcon } from './generateIosIcon';
import { generateLaunchLogos } from './generateLaunchLogos';
import { generateMarkerImages } from './generateMarkerImages';

/** Each generator overwrites committed image files. */
const generators = [
  generateIosIcon,
  generateAndroidIcons,
  generateLaunchLogos,
  generateMarkerImages,
];

async function generateImages(): Promise<void> {
  for (const generate of generators) {
    await generate();
  }
}

generateImages();
