/** The side of the square view box that `APP_MARK_PATH` is drawn in. */
export const APP_MARK_SIZE = 96;

/** The Waypost signpost as SVG path data. Fill it with `fillRule="evenodd"`. */
export const APP_MARK_PATH = [
  // Top of the post
  'M43.5 12.5V8.5a4.5 4.5 0 0 1 9 0v4z',
  // Upper arm, with a stop and a route line cut out
  'M25 15h46.5a5 5 0 0 1 3.7 1.6l8 8.7a3.3 3.3 0 0 1 0 4.4l-8 8.7a5 5 0 0 1-3.7 1.6H25a4.5 4.5 0 0 1-4.5-4.5v-16a4.5 4.5 0 0 1 4.5-4.5z',
  'M32.5 23a4.5 4.5 0 0 0 0 9 4.5 4.5 0 0 0 0-9z',
  'M44 25.25h22a2.25 2.25 0 0 1 0 4.5H44a2.25 2.25 0 0 1 0-4.5z',
  // Lower arm, mirrored
  'M71 43H24.5a5 5 0 0 0-3.7 1.6l-8 8.7a3.3 3.3 0 0 0 0 4.4l8 8.7a5 5 0 0 0 3.7 1.6H71a4.5 4.5 0 0 0 4.5-4.5v-16a4.5 4.5 0 0 0-4.5-4.5z',
  'M63.5 51a4.5 4.5 0 0 0 0 9 4.5 4.5 0 0 0 0-9z',
  'M30 53.25h22a2.25 2.25 0 0 1 0 4.5H30a2.25 2.25 0 0 1 0-4.5z',
  // Post and base
  'M43.5 70.5h9V86H60a3 3 0 0 1 0 6H36a3 3 0 0 1 0-6h7.5z',
].join('');
