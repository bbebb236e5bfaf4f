import { useCallback, useState } from 'react';
import { DirectionSheet } from '../../components/Routes/DirectionSheet';
import { RouteList } from '../../components/Routes/RouteList';
import { CardListSkeleton } from '../../components/skeletons/CardListSkeleton';
import { TimetableGate } from '../../components/Timetable/TimetableGate';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { getItem } from '../../domain/getItem';
import type { RouteDirection } from '../../domain/routes/routeDirection';
import type { Route } from '../../domain/timetable/model';
import type { TabScreenProps } from '../screenParams';

export function RoutesScreen({ navigation }: TabScreenProps<'Routes'>) {
  const [sheetRouteId, setSheetRouteId] = useState<string | null>(null);

  const openRouteStops = useCallback(
    ({ route, direction }: RouteDirection) => {
      setSheetRouteId(null);
      navigation.navigate('RouteStops', {
        routeId: route.id,
        directionId: direction.id,
      });
    },
    [navigation],
  );
  const openRoute = useCallback(
    (route: Route) => {
      if (route.directions.length > 1) {
        setSheetRouteId(route.id);
      } else {
        openRouteStops({ route, direction: getItem(route.directions, 0) });
      }
    },
    [openRouteStops],
  );

  return (
    <ScreenLayout title="Routes">
      <TimetableGate skeleton={<CardListSkeleton label="Loading routes" />}>
        <RouteList
          onRoutePress={openRoute}
          onDirectCoachesPress={() => navigation.navigate('DirectCoaches')}
        />
        {sheetRouteId !== null && (
          <DirectionSheet
            routeId={sheetRouteId}
            onSelect={openRouteStops}
            onClose={() => setSheetRouteId(null)}
          />
        )}
      </TimetableGate>
    </ScreenLayout>
  );
}
