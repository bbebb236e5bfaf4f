import { drawAppMark } from './drawAppMark';
import { writePng } from './writePng';

/** Xcode derives every size from this image. The App Store rejects an alpha channel. */
export async function generateIosIcon(): Promise<void> {
  await writePng(
    'ios/Waypost/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    drawAppMark(1024, { markScale: 0.76, fill: 'amber', background: 'square' }),
    { isOpaque: true },
  );
}
