import { APP_MARK_PATH, APP_MARK_SIZE } from '../../../src/assets/appMark';

const fillsByName = { amber: 'url(#amber)', white: '#FFFFFF' };

const backgroundsByName = {
  none: '',
  square: '<rect width="100%" height="100%" fill="url(#navy)"/>',
  roundedSquare:
    '<rect x="4%" y="4%" width="92%" height="92%" rx="20%" fill="url(#navy)"/>',
  circle: '<circle cx="50%" cy="50%" r="46%" fill="url(#navy)"/>',
};

export interface AppMarkStyle {
  /** The mark's size as a fraction of the image's size. */
  markScale: number;
  fill: keyof typeof fillsByName;
  background: keyof typeof backgroundsByName;
}

/** Returns a square SVG document with the app mark at its center. */
export function drawAppMark(sizePixels: number, style: AppMarkStyle): string {
  const viewSize = APP_MARK_SIZE / style.markScale;
  const offset = (viewSize - APP_MARK_SIZE) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 ${viewSize} ${viewSize}">
    <linearGradient id="navy" x2="0" y2="1">
      <stop stop-color="#1F2E63"/><stop offset="1" stop-color="#0E1734"/>
    </linearGradient>
    <linearGradient id="amber" x2="0" y2="1">
      <stop stop-color="#FFC24B"/><stop offset="0.7" stop-color="#F4A118"/><stop offset="1" stop-color="#E58F0A"/>
    </linearGradient>
    ${backgroundsByName[style.background]}
    <path transform="translate(${offset} ${offset})" d="${APP_MARK_PATH}" fill="${fillsByName[style.fill]}" fill-rule="evenodd"/>
  </svg>`;
}
