import { useMemo } from 'react';
import type { Stop } from '../../domain/timetable/model';
import type { CallKind } from '../../domain/timetable/stopCalls';
import { useArrivalBoard } from '../../hooks/useArrivalBoard';
import { useDepartureBoard } from '../../hooks/useDepartureBoard';
import { listArrivalItems, listDepartureItems } from './boardItems';

/** Returns the list items and the live state of the selected board. Only that board polls. */
export function useStopBoard(
  stop: Stop,
  kind: CallKind,
  isEarlierExpanded: boolean,
) {
  const departures = useDepartureBoard(stop, kind === 'departure');
  const arrivals = useArrivalBoard(stop, kind === 'arrival');
  const items = useMemo(
    () => [
      ...(departures.board
        ? listDepartureItems(departures.board, isEarlierExpanded)
        : []),
      ...(arrivals.board ? listArrivalItems(arrivals.board) : []),
    ],
    [arrivals.board, departures.board, isEarlierExpanded],
  );
  const { observedAt, isLoading, banner, refresh } =
    kind === 'departure' ? departures : arrivals;
  return {
    items,
    observedAt: banner === 'offline' ? undefined : observedAt,
    isLoading,
    banner,
    refresh,
  };
}
