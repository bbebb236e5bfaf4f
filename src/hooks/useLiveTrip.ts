import { useMemo } from 'react';
import type { LastKnownTrip } from '../domain/live/lastKnown';
import {
  isTripDataMissing,
  selectLiveBanner,
  type LiveBanner,
} from '../domain/live/liveBanner';
import {
  isResponseCurrent,
  type LiveResponse,
} from '../domain/live/liveResponse';
import type { LiveTrip } from '../domain/live/model';
import { listTripObservations } from '../domain/live/tripObservations';
import { hasTripEnded } from '../domain/live/tripStatus';
import { SECOND_MS } from '../domain/time/durations';
import {
  getTripInstanceKey,
  type TripInstanceId,
} from '../domain/timetable/tripInstance';
import { useClockSelector } from './useClockSelector';
import { useIsOnline, useIsScreenActive } from './useDeviceState';
import { useLastKnownTrip } from './useLastKnownTrips';
import { useLiveQueries, type LiveResource } from './useLiveQueries';

const liveTripResource: LiveResource<TripInstanceId, LiveTrip | null> = {
  name: 'liveTrip',
  pollIntervalMs: 15 * SECOND_MS,
  isFinal: hasTripEnded,
  fetchResponse: (feed, id, signal) => feed.fetchLiveTrip(id, signal),
  listObservations: listTripObservations,
};

/** For live trips that are polled without their Service page. */
export const slowLiveTripResource = {
  ...liveTripResource,
  pollIntervalMs: 30 * SECOND_MS,
};

export interface LiveTripState {
  /** The newest response, kept after an error. Its `data` is null after a 404. */
  response: LiveResponse<LiveTrip | null> | undefined;
  isCurrent: boolean;
  isLoading: boolean;
  banner: LiveBanner | null;
  lastKnown: LastKnownTrip | undefined;
  refresh(): Promise<void>;
}

/** Polls one trip instance while the screen is active, until it is completed or cancelled. */
export function useLiveTrip({
  tripId,
  serviceDate,
}: TripInstanceId): LiveTripState {
  const ids = useMemo(() => [{ tripId, serviceDate }], [tripId, serviceDate]);
  const isOnline = useIsOnline();
  const { responses, hasError, isLoading, refresh } = useLiveQueries(
    liveTripResource,
    ids,
    useIsScreenActive(),
  );
  const [response] = responses;
  const isLiveDataMissing = isTripDataMissing(response);
  return {
    response,
    isCurrent: useClockSelector(now =>
      isResponseCurrent(response, now, isOnline),
    ),
    isLoading,
    banner: selectLiveBanner({ isOnline, hasError, isLiveDataMissing }),
    lastKnown: useLastKnownTrip(getTripInstanceKey({ tripId, serviceDate })),
    refresh,
  };
}
