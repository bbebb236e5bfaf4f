import { useCallback } from 'react';
import { RouteDirectionLayout } from '../../components/Routes/RouteDirectionLayout';
import { RouteStops } from '../../components/Routes/RouteStops';
import { RouteDirectionSkeleton } from '../../components/skeletons/RouteDirectionSkeleton';
import type { Stop } from '../../domain/timetable/model';
import type { RootScreenProps } from '../screenParams';

export function RouteStopsScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RouteStops'>) {
  const openStop = useCallback(
    (stop: Stop) => navigation.navigate('StopDetail', { stopId: stop.id }),
    [navigation],
  );
  return (
    <RouteDirectionLayout
      title="Route"
      id={params}
      skeleton={<RouteDirectionSkeleton variant="stops" />}
      onBack={navigation.goBack}
      onSwap={directionId => navigation.setParams({ directionId })}
    >
      {routeDirection => (
        <RouteStops
          routeDirection={routeDirection}
          onStopPress={openStop}
          onTimetablePress={() => navigation.navigate('Timetable', params)}
          onBack={navigation.goBack}
        />
      )}
    </RouteDirectionLayout>
  );
}
