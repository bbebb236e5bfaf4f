import { useCallback } from 'react';
import { RouteStops } from '../../components/Routes/RouteStops';
import { SwapDirectionButton } from '../../components/Routes/SwapDirectionButton';
import { RouteDirectionSkeleton } from '../../components/skeletons/RouteDirectionSkeleton';
import { TimetableGate } from '../../components/Timetable/TimetableGate';
import { NotFoundState } from '../../components/ui/NotFoundState';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import type { Stop } from '../../domain/timetable/model';
import { useRouteDirection } from '../../hooks/useRouteDirection';
import type { RootScreenProps } from '../screenParams';

export function RouteStopsScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RouteStops'>) {
  const routeDirection = useRouteDirection(params);
  const openStop = useCallback(
    (stop: Stop) => navigation.navigate('StopDetail', { stopId: stop.id }),
    [navigation],
  );
  return (
    <ScreenLayout
      title="Route"
      onBack={navigation.goBack}
      action={
        <SwapDirectionButton
          routeDirection={routeDirection}
          onSwap={directionId => navigation.setParams({ directionId })}
        />
      }
    >
      <TimetableGate skeleton={<RouteDirectionSkeleton variant="stops" />}>
        {routeDirection ? (
          <RouteStops
            routeDirection={routeDirection}
            onStopPress={openStop}
            onTimetablePress={() => navigation.navigate('Timetable', params)}
            onBack={navigation.goBack}
          />
        ) : (
          <NotFoundState subject="Route" />
        )}
      </TimetableGate>
    </ScreenLayout>
  );
}
