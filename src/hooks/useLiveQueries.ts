import {
  useQueries,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import type { LiveFeed } from '../api/liveFeed';
import { useLiveFeedContext } from '../contexts/LiveFeedContext';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { getItem } from '../domain/getItem';
import type { LastKnownTrips, TripObservation } from '../domain/live/lastKnown';
import {
  isObservedLater,
  type LiveResponse,
} from '../domain/live/liveResponse';
import type { Timetable } from '../domain/timetable/model';
import { useIsOnline } from './useDeviceState';
import { useOptionalTimetable } from './useTimetable';

/** One kind of live request, identified by an `Id`. */
export interface LiveResource<Id, Data> {
  name: string;
  pollIntervalMs: number;
  /** True when `data` ends the polling. */
  isFinal(data: Data, lastKnownTrips: LastKnownTrips): boolean;
  fetchResponse(
    feed: LiveFeed,
    id: Id,
    signal: AbortSignal,
  ): Promise<LiveResponse<Data>>;
  listObservations(
    timetable: Timetable,
    response: LiveResponse<Data>,
    id: Id,
  ): TripObservation[];
}

export interface LiveQueries<Data> {
  /** The newest response for each id, kept after an error. */
  responses: (LiveResponse<Data> | undefined)[];
  hasError: boolean;
  /** True while a first request is running. */
  isLoading: boolean;
  /** Requests at once, also during a Retry-After period. Never rejects. */
  refresh(): Promise<void>;
}

/**
 * Polls `resource` for each of the memoized `ids` while `isActive` and online,
 * starting with an immediate request, and feeds the last-known store.
 */
export function useLiveQueries<Id, Data>(
  resource: LiveResource<Id, Data>,
  ids: Id[],
  isActive: boolean,
): LiveQueries<Data> {
  const { liveFeed, lastKnownStore } = useLiveFeedContext();
  const { clock } = usePlatformAdapters();
  const queryClient = useQueryClient();
  const timetable = useOptionalTimetable();
  const isEnabled = useIsOnline() && isActive;

  async function fetchNewestResponse(id: Id, signal: AbortSignal) {
    const next = await resource.fetchResponse(liveFeed, id, signal);
    const previous = queryClient.getQueryData<LiveResponse<Data>>([
      resource.name,
      id,
    ]);
    return previous && isObservedLater(previous, next, clock.getNow())
      ? previous
      : next;
  }

  const result = useQueries({
    queries: ids.map(id => ({
      queryKey: [resource.name, id],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        fetchNewestResponse(id, signal),
      enabled: isEnabled,
      refetchInterval: ({ state }: { state: { data?: LiveResponse<Data> } }) =>
        state.data &&
        resource.isFinal(state.data.data, lastKnownStore.getValue())
          ? false
          : resource.pollIntervalMs,
      // `enabled` already covers connectivity and the app state.
      networkMode: 'always' as const,
      refetchOnWindowFocus: false,
    })),
    combine: combineResults<Data>,
  });

  useEffect(() => {
    if (!isEnabled) {
      // Disabling a query does not abort its running or queued request.
      queryClient.cancelQueries({
        queryKey: [resource.name],
        type: 'inactive',
      });
    }
  }, [isEnabled, queryClient, resource]);

  const recorded = useRef({
    timetable,
    responses: [] as LiveQueries<Data>['responses'],
  });

  // A layout effect, so that no frame shows a response without its cancellation.
  useLayoutEffect(() => {
    const previous = recorded.current;
    recorded.current = { timetable, responses: result.responses };
    const isRecorded = (response: LiveResponse<Data>) =>
      previous.timetable === timetable && previous.responses.includes(response);
    const observations = result.responses.flatMap((response, index) =>
      timetable && response && !isRecorded(response)
        ? resource.listObservations(timetable, response, getItem(ids, index))
        : [],
    );
    lastKnownStore.recordObservations(observations, clock.getNow());
  }, [clock, ids, lastKnownStore, resource, result.responses, timetable]);

  const refresh = useCallback(async () => {
    liveFeed.clearRetryAfter();
    await Promise.all(
      ids.map(id =>
        queryClient.refetchQueries({ queryKey: [resource.name, id] }),
      ),
    );
  }, [ids, liveFeed, queryClient, resource]);

  return { ...result, refresh };
}

function combineResults<Data>(results: UseQueryResult<LiveResponse<Data>>[]) {
  // A query without data clears its error when it refetches, which would hide the banner.
  const hasFailed = (result: UseQueryResult) =>
    result.isError || (result.isPending && result.errorUpdateCount > 0);
  return {
    responses: results.map(result => result.data),
    hasError: results.some(hasFailed),
    isLoading: results.some(result => result.isLoading && !hasFailed(result)),
  };
}
