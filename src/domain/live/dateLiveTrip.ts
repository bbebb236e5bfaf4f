import type { Instant } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import { MAX_LIVE_AGE_MS, type LiveResponse } from './liveResponse';
import type { LiveTrip } from './model';

/** A smaller difference between the two clocks can be network latency. */
const MIN_CLOCK_SKEW_MS = MINUTE_MS;

/**
 * Dates `response` at the feed's `fetchedAt` when that precedes the request. Ages are
 * measured by the phone's clock, so a fast clock's skew is added to `fetchedAt` and
 * `recordedAt` first; otherwise every trip would be stale on that phone.
 */
export function dateLiveTrip(
  response: LiveResponse<LiveTrip>,
  serverTime: Instant | null,
): LiveResponse<LiveTrip> {
  const { data, observedAt, receivedAt } = response;
  const skewMs = getClockSkewMs(response, serverTime);
  const vehicle = data.vehicle && {
    ...data.vehicle,
    recordedAt: data.vehicle.recordedAt + skewMs,
  };
  return {
    data: { ...data, vehicle },
    observedAt: Math.min(observedAt, data.fetchedAt + skewMs),
    receivedAt,
  };
}

/** Returns how far the phone is ahead of `serverTime`; 0 unless `fetchedAt` confirms that time. */
function getClockSkewMs(
  { data, receivedAt }: LiveResponse<LiveTrip>,
  serverTime: Instant | null,
): number {
  if (
    serverTime === null ||
    Math.abs(serverTime - data.fetchedAt) > MAX_LIVE_AGE_MS
  ) {
    return 0;
  }
  const skewMs = receivedAt - serverTime;
  return skewMs > MIN_CLOCK_SKEW_MS ? skewMs : 0;
}
