import { useCallback } from 'react';
import { SwapDirectionButton } from '../../components/Routes/SwapDirectionButton';
import { RouteDirectionSkeleton } from '../../components/skeletons/RouteDirectionSkeleton';
import { TimetableGate } from '../../components/Timetable/TimetableGate';
import { RouteTimetable } from '../../components/TimetableGrid/RouteTimetable';
import { NotFoundState } from '../../components/ui/NotFoundState';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { isIsoDate } from '../../domain/time/calendar';
import {
  getTripInstanceId,
  type TripInstance,
} from '../../domain/timetable/tripInstance';
import { useRouteDirection } from '../../hooks/useRouteDirection';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../screenParams';

export function TimetableScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Timetable'>) {
  const routeDirection = useRouteDirection(params);
  const today = useToday();
  const selectedDate = params.date ?? today;
  const openService = useCallback(
    (trip: TripInstance) =>
      navigation.navigate('Service', getTripInstanceId(trip)),
    [navigation],
  );
  return (
    <ScreenLayout
      title="Timetable"
      onBack={navigation.goBack}
      action={
        <SwapDirectionButton
          routeDirection={routeDirection}
          onSwap={directionId => navigation.setParams({ directionId })}
        />
      }
    >
      <TimetableGate skeleton={<RouteDirectionSkeleton variant="timetable" />}>
        {routeDirection && isIsoDate(selectedDate) ? (
          <RouteTimetable
            routeDirection={routeDirection}
            date={selectedDate}
            onSelectDate={date => navigation.setParams({ date })}
            onTripPress={openService}
            onFindDirectCoach={() => navigation.navigate('DirectCoaches')}
          />
        ) : (
          <NotFoundState subject={routeDirection ? 'Page' : 'Route'} />
        )}
      </TimetableGate>
    </ScreenLayout>
  );
}
