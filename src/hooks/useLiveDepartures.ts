import { useMemo } from 'react';
import { selectLiveBanner } from '../domain/live/liveBanner';
import type { LiveDeparture } from '../domain/live/model';
import { listDepartureObservations } from '../domain/live/tripObservations';
import { SECOND_MS } from '../domain/time/durations';
import { useIsOnline, useIsScreenActive } from './useDeviceState';
import { useLiveQueries, type LiveResource } from './useLiveQueries';

export const liveDeparturesResource: LiveResource<string, LiveDeparture[]> = {
  name: 'liveDepartures',
  pollIntervalMs: 30 * SECOND_MS,
  isFinal: () => false,
  fetchResponse: (feed, stopId, signal) => feed.fetchDepartures(stopId, signal),
  listObservations: listDepartureObservations,
};

/** Polls one stop's departures while the screen is active and `isEnabled`. */
export function useLiveDepartures(stopId: string, isEnabled = true) {
  const ids = useMemo(() => [stopId], [stopId]);
  const isOnline = useIsOnline();
  const { responses, hasError, isLoading, refresh } = useLiveQueries(
    liveDeparturesResource,
    ids,
    useIsScreenActive() && isEnabled,
  );
  return {
    response: responses[0],
    isOnline,
    isLoading,
    banner: selectLiveBanner({ isOnline, hasError }),
    refresh,
  };
}
