import type { Instant } from './calendar';
import { MINUTE_MS } from './durations';

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}
