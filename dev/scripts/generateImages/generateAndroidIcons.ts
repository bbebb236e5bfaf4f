import { writeAndroidImage, type AndroidImage } from './writeAndroidImage';

/** Android 7 has no adaptive icons. */
const legacyIcon = {
  resourceType: 'mipmap',
  sizeDp: 48,
  markScale: 0.66,
  fill: 'amber',
} as const;

/** Launchers show only the central 66 dp circle of a layer for certain. */
const adaptiveLayer = {
  resourceType: 'mipmap',
  sizeDp: 108,
  markScale: 0.5,
  background: 'none',
} as const;

const icons: AndroidImage[] = [
  { ...legacyIcon, name: 'ic_launcher', background: 'roundedSquare' },
  { ...legacyIcon, name: 'ic_launcher_round', background: 'circle' },
  { ...adaptiveLayer, name: 'ic_launcher_foreground', fill: 'amber' },
  { ...adaptiveLayer, name: 'ic_launcher_monochrome', fill: 'white' },
  {
    resourceType: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    markScale: 1,
    fill: 'white',
    background: 'none',
  },
];

export async function generateAndroidIcons(): Promise<void> {
  for (const icon of icons) {
    await writeAndroidImage(icon);
  }
}
