import type { ArrivalBoard } from '../../domain/departures/arrivalBoard';
import type { BoardEntry } from '../../domain/departures/boardEntry';
import type { DepartureBoard } from '../../domain/departures/departureBoard';
import type { CallKind } from '../../domain/timetable/stopCalls';

export type EmptyReason =
  | 'noMoreToday'
  | 'noDeparturesThisWeek'
  | 'noArrivalsSoon'
  | 'outOfDate'
  | 'unserved';

/** One item of the stop's virtualized list. */
export type BoardItem = { key: string } & (
  | { type: 'label'; title: string; showsUpdateTime: boolean }
  | {
      type: 'entry';
      entry: BoardEntry;
      kind: CallKind;
      isFirst: boolean;
      isLast: boolean;
    }
  | { type: 'empty'; reason: EmptyReason }
  | { type: 'earlierToggle' }
);

const WINDOW_TITLE = 'Next 3 hours';

export function listDepartureItems(
  board: DepartureBoard,
  isEarlierExpanded: boolean,
): BoardItem[] {
  const items = listWindowItems(board);
  if (board.unconfirmed.length > 0) {
    items.push({ key: 'earlierToggle', type: 'earlierToggle' });
  }
  return isEarlierExpanded
    ? [...items, ...listEntryItems(board.unconfirmed, 'departure')]
    : items;
}

export function listArrivalItems(board: ArrivalBoard): BoardItem[] {
  const { upcoming, nextArrival, unconfirmed } = board;
  const earlierItems = listSectionItems(
    'Due earlier, not confirmed',
    unconfirmed,
    'arrival',
  );
  if (upcoming.length > 0) {
    return [
      ...listSectionItems(WINDOW_TITLE, upcoming, 'arrival', true),
      ...earlierItems,
    ];
  }
  const emptyReason =
    board.isOutOfDate && !nextArrival ? 'outOfDate' : 'noArrivalsSoon';
  return [
    ...(unconfirmed.length > 0 ? earlierItems : [createEmptyItem(emptyReason)]),
    ...listSectionItems(
      'Next arrival',
      nextArrival ? [nextArrival] : [],
      'arrival',
    ),
  ];
}

function listWindowItems({
  upcoming,
  emptyWindow,
}: DepartureBoard): BoardItem[] {
  switch (emptyWindow?.kind) {
    case undefined:
      return listSectionItems(WINDOW_TITLE, upcoming, 'departure', true);
    case 'laterToday':
      return listSectionItems(
        'Later today',
        emptyWindow.entries,
        'departure',
        true,
      );
    case 'noMoreToday':
      return emptyWindow.nextDeparture
        ? [
            createEmptyItem('noMoreToday'),
            ...listSectionItems(
              'Next coach',
              [emptyWindow.nextDeparture],
              'departure',
            ),
          ]
        : [createEmptyItem('noDeparturesThisWeek')];
    case 'outOfDate':
    case 'unserved':
      return [createEmptyItem(emptyWindow.kind)];
  }
}

function listSectionItems(
  title: string,
  entries: BoardEntry[],
  kind: CallKind,
  showsUpdateTime = false,
): BoardItem[] {
  if (entries.length === 0) {
    return [];
  }
  return [
    { key: title, type: 'label', title, showsUpdateTime },
    ...listEntryItems(entries, kind),
  ];
}

function listEntryItems(entries: BoardEntry[], kind: CallKind): BoardItem[] {
  return entries.map((entry, index) => ({
    key: entry.key,
    type: 'entry',
    entry,
    kind,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

function createEmptyItem(reason: EmptyReason): BoardItem {
  return { key: reason, type: 'empty', reason };
}
