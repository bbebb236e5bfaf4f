import moment from 'moment';
// Adds `moment.tz`. The ten-year build is 44 kB; the default build is 729 kB.
import 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type {} from 'moment-timezone';

export { moment };
