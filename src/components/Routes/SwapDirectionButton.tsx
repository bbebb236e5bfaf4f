import {
  findOppositeDirection,
  type RouteDirection,
} from '../../domain/routes/routeDirection';
import type { DirectionId } from '../../domain/timetable/model';
import { IconButton } from '../ui/IconButton';

interface Props {
  routeDirection: RouteDirection | undefined;
  onSwap(directionId: DirectionId): void;
}

/** Renders nothing for a route with one direction. */
export function SwapDirectionButton({ routeDirection, onSwap }: Props) {
  const opposite = routeDirection && findOppositeDirection(routeDirection);
  if (!opposite) {
    return null;
  }
  return (
    <IconButton
      icon="swap-vertical"
      label="Swap direction"
      onPress={() => onSwap(opposite.id)}
    />
  );
}
