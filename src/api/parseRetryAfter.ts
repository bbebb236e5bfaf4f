import type { Instant } from '../domain/time/calendar';
import { SECOND_MS } from '../domain/time/durations';

/** Converts a Retry-After header, in seconds or as an HTTP date, to milliseconds from `now`. */
export function parseRetryAfter(header: unknown, now: Instant): number | null {
  if (typeof header !== 'string') {
    return null;
  }
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - now;
  return Number.isFinite(delayMs) ? Math.max(0, delayMs) : null;
}
