import { drawAppMark } from './drawAppMark';
import { writeAndroidImage } from './writeAndroidImage';
import { writePng } from './writePng';

/** Equal to the image size in ios/Waypost/LaunchScreen.storyboard. */
const LOGO_SIZE_POINTS = 128;
/** Android centers a 288 dp image and masks it to a 192 dp circle. */
const ANDROID_IMAGE_SIZE_DP = 288;

const logoStyle = { fill: 'amber', background: 'none' } as const;

export async function generateLaunchLogos(): Promise<void> {
  await writeAndroidImage({
    ...logoStyle,
    resourceType: 'drawable',
    name: 'launch_logo',
    sizeDp: ANDROID_IMAGE_SIZE_DP,
    markScale: LOGO_SIZE_POINTS / ANDROID_IMAGE_SIZE_DP,
  });
  for (const scale of [2, 3]) {
    await writePng(
      `ios/Waypost/Images.xcassets/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      drawAppMark(LOGO_SIZE_POINTS * scale, { ...logoStyle, markScale: 1 }),
    );
  }
}
