import type { Instant } from '../time/calendar';
import { DAY_MS } from '../time/durations';

/** True after 24 hours, and for a `fetchedAt` in the future, which a corrected clock leaves behind. */
export function isFeedStale(fetchedAt: Instant, now: Instant): boolean {
  return now < fetchedAt || now - fetchedAt > DAY_MS;
}
