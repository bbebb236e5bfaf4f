import type { ReactNode } from 'react';
import {
  findOppositeDirection,
  type RouteDirection,
  type RouteDirectionId,
} from '../../domain/routes/routeDirection';
import type { DirectionId } from '../../domain/timetable/model';
import { useRouteDirection } from '../../hooks/useRouteDirection';
import { TimetableGate } from '../Timetable/TimetableGate';
import { IconButton } from '../ui/IconButton';
import { NotFoundState } from '../ui/NotFoundState';
import { ScreenLayout } from '../ui/ScreenLayout';

interface Props {
  title: string;
  id: RouteDirectionId;
  skeleton: ReactNode;
  onBack(): void;
  onSwap(directionId: DirectionId): void;
  children(routeDirection: RouteDirection): ReactNode;
}

/** A screen about one direction of a route, with its swap button and its loading and not-found states. */
export function RouteDirectionLayout({
  title,
  id,
  skeleton,
  onBack,
  onSwap,
  children,
}: Props) {
  const routeDirection = useRouteDirection(id);
  const opposite = routeDirection && findOppositeDirection(routeDirection);
  const swapButton = opposite && (
    <IconButton
      icon="swap-vertical"
      label="Swap direction"
      onPress={() => onSwap(opposite.id)}
    />
  );
  return (
    <ScreenLayout title={title} onBack={onBack} action={swapButton}>
      <TimetableGate skeleton={skeleton}>
        {routeDirection ? (
          children(routeDirection)
        ) : (
          <NotFoundState subject="Route" />
        )}
      </TimetableGate>
    </ScreenLayout>
  );
}
