import type { Instant } from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

const LATE_THRESHOLD_MS = 2 * MINUTE_MS;
const EARLY_THRESHOLD_MS = -MINUTE_MS;
const MAX_PREDICTION_OFFSET_MS = 12 * HOUR_MS;

export type Punctuality =
  | { kind: 'onTime' | 'cancelled' | 'scheduledOnly' }
  | { kind: 'late' | 'early'; minutes: number };

/** Classifies expected minus scheduled time; `delayMs` is null without a prediction. */
export function classifyDelay(delayMs: number | null): Punctuality {
  if (delayMs === null) {
    return { kind: 'scheduledOnly' };
  }
  // Scheduled times are whole minutes, so this is the difference of the two displayed times.
  const minutes = Math.abs(Math.floor(delayMs / MINUTE_MS));
  if (delayMs > LATE_THRESHOLD_MS) {
    return { kind: 'late', minutes };
  }
  if (delayMs < EARLY_THRESHOLD_MS) {
    return { kind: 'early', minutes };
  }
  return { kind: 'onTime' };
}

/** Returns `expected`, or null when it is 12 hours or more from `scheduled`. */
export function getPlausiblePrediction(
  scheduled: Instant,
  expected: Instant | null,
): Instant | null {
  return expected !== null &&
    Math.abs(expected - scheduled) < MAX_PREDICTION_OFFSET_MS
    ? expected
    : null;
}
