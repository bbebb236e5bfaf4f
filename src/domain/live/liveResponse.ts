import type { Instant } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import type { Vehicle } from './model';

export const MAX_LIVE_AGE_MS = 5 * MINUTE_MS;

export interface LiveResponse<Data> {
  data: Data;
  /** When `data` was true: the request's start, or the feed's earlier `fetchedAt`. */
  observedAt: Instant;
  receivedAt: Instant;
}

/** Only a current response may replace scheduled times with expected times. */
export function isResponseCurrent(
  response: LiveResponse<unknown> | undefined,
  now: Instant,
  isOnline: boolean,
): boolean {
  return (
    isOnline &&
    response !== undefined &&
    now - response.observedAt <= MAX_LIVE_AGE_MS
  );
}

export function isVehicleStale(vehicle: Vehicle, now: Instant): boolean {
  return now - vehicle.recordedAt > MAX_LIVE_AGE_MS;
}

/**
 * True when `previous` takes precedence over `next`. An `observedAt` later than
 * `now` never does: it was recorded before the phone's clock was set back.
 */
export function isObservedLater(
  previous: { observedAt: Instant },
  next: { observedAt: Instant },
  now: Instant,
): boolean {
  return previous.observedAt > next.observedAt && previous.observedAt <= now;
}
