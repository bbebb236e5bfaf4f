import { isResponseCurrent, type LiveResponse } from './liveResponse';
import type { LiveTrip } from './model';
import { isFinalStatus } from './tripStatus';

export type LiveBanner = 'offline' | 'error' | 'noLiveData';

interface BannerConditions {
  isOnline: boolean;
  hasError: boolean;
  isLiveDataMissing?: boolean;
}

export function selectLiveBanner({
  isOnline,
  hasError,
  isLiveDataMissing = false,
}: BannerConditions): LiveBanner | null {
  if (!isOnline) {
    return 'offline';
  }
  if (hasError) {
    return 'error';
  }
  return isLiveDataMissing ? 'noLiveData' : null;
}

/** True when the feed answered with a 404, an empty trip or data that was already stale. */
export function isTripDataMissing(
  response: LiveResponse<LiveTrip | null> | undefined,
): boolean {
  if (!response || isFinalStatus(response.data?.status ?? null)) {
    return false;
  }
  const { data, receivedAt } = response;
  if (data === null || !isResponseCurrent(response, receivedAt, true)) {
    return true;
  }
  const hasPrediction = data.expected.some(
    ({ expectedArrival, expectedDeparture }) =>
      (expectedArrival ?? expectedDeparture) !== null,
  );
  return data.vehicle === null && !hasPrediction;
}
