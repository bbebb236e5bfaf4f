import { PHONE_MODELS } from '../../preview/previewSettings';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export const LAYOUTS = [
  { name: 'regular', ...PHONE_MODELS.regular, fontScale: 1 },
  { name: 'small', ...PHONE_MODELS.small, fontScale: 1 },
  { name: 'large-text', ...PHONE_MODELS.regular, fontScale: 2 },
  { name: 'small-large-text', ...PHONE_MODELS.small, fontScale: 2 },
];

export const PIXEL_RATIO = 2;
