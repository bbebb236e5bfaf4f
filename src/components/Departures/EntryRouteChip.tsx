import type { BoardEntry } from '../../domain/departures/boardEntry';
import { RouteCodeChip } from '../ui/RouteCodeChip';

interface Props {
  entry: BoardEntry;
  size: 'small' | 'medium';
}

/** A live departure whose trip is not cached has no `routeId`, so its code selects the color. */
export function EntryRouteChip({ entry: { routeId, routeCode }, size }: Props) {
  return (
    <RouteCodeChip
      route={{ id: routeId ?? routeCode, code: routeCode }}
      size={size}
    />
  );
}
