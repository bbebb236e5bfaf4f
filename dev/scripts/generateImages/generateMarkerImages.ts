import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { CLUSTER_BUCKETS } from '../../../src/domain/map/clusterBucket';
import { lightColors as colors } from '../../../src/theme/colors';
import { ROUTE_COLORS } from '../../../src/theme/routeColors';
import { drawCenteredText, FONTS } from './drawCenteredText';
import { writePng } from './writePng';

/** `content` is SVG centered on the origin. The transparent rest of `size` takes presses too. */
interface MarkerDrawing {
  name: string;
  size: number;
  content: string;
}

const STOP_GLYPH = String.fromCodePoint(glyphMap['bus-stop']);
const FILE_SUFFIXES_BY_SCALE = new Map([
  [1, ''],
  [2, '@2x'],
  [3, '@3x'],
]);

/** The white rim separates a marker from both the light and the dark map. */
function drawDisc(radius: number, fill: string): string {
  return `
    <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="1.2"/></filter>
    <circle cy="1" r="${radius}" fill="${colors.primary}" opacity="0.35" filter="url(#blur)"/>
    <circle r="${radius}" fill="${colors.surface}"/>
    <circle r="${radius - 2}" fill="${fill}"/>`;
}

async function drawPins(): Promise<MarkerDrawing[]> {
  const drawGlyph = (size: number, color: string) =>
    drawCenteredText(STOP_GLYPH, FONTS.icons, size, color);
  return [
    {
      name: 'network',
      size: 44,
      content:
        drawDisc(15, colors.primary) + (await drawGlyph(17, colors.onPrimary)),
    },
    {
      name: 'unserved',
      size: 44,
      content:
        drawDisc(13, colors.inactive) + (await drawGlyph(15, colors.onPrimary)),
    },
    {
      name: 'selected',
      size: 50,
      content:
        drawDisc(20, colors.accent) + (await drawGlyph(24, colors.onAccent)),
    },
  ];
}

function drawRouteStops(name: string, color: string): MarkerDrawing[] {
  const drawRing = (radius: number, width: number) =>
    `<circle r="${radius}" fill="${colors.surface}" stroke="${color}" stroke-width="${width}"/>`;
  return [
    { name: `stop-${name}`, size: 36, content: drawRing(5.5, 3) },
    {
      name: `terminus-${name}`,
      size: 36,
      content: `${drawRing(8.5, 3)}<circle r="3.5" fill="${color}"/>`,
    },
  ];
}

async function drawCluster(bucket: number): Promise<MarkerDrawing> {
  const count = bucket < 1000 ? `${bucket}` : `${bucket / 1000}k`;
  const label = bucket < 10 ? count : `${count}+`;
  const fontSize = label.length > 3 ? 11.5 : 14;
  const text = await drawCenteredText(
    label,
    FONTS.text,
    fontSize,
    colors.onPrimary,
  );
  return {
    name: `cluster-${bucket}`,
    size: 48,
    content: `<circle r="23" fill="${colors.inactive}" opacity="0.4"/>${drawDisc(18.5, colors.primary)}${text}`,
  };
}

/** Writes the files that src/components/Map/markerImages.ts imports. */
export async function generateMarkerImages(): Promise<void> {
  const drawings = [
    ...(await drawPins()),
    ...ROUTE_COLORS.flatMap(({ name, fill }) => drawRouteStops(name, fill)),
    ...drawRouteStops('passed', colors.inactive),
    ...(await Promise.all(CLUSTER_BUCKETS.map(drawCluster))),
  ];
  for (const { name, size, content } of drawings) {
    for (const [scale, suffix] of FILE_SUFFIXES_BY_SCALE) {
      await writePng(
        `src/assets/markers/${name}${suffix}.png`,
        `<svg xmlns="http://www.w3.org/2000/svg" width="${size * scale}" height="${size * scale}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${content}</svg>`,
      );
    }
  }
}
