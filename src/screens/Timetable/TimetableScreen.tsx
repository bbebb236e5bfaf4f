import { useCallback } from 'react';
import { RouteDirectionLayout } from '../../components/Routes/RouteDirectionLayout';
import { RouteDirectionSkeleton } from '../../components/skeletons/RouteDirectionSkeleton';
import { RouteTimetable } from '../../components/TimetableGrid/RouteTimetable';
import { NotFoundState } from '../../components/ui/NotFoundState';
import { isSupportedDate } from '../../domain/time/calendar';
import {
  getTripInstanceId,
  type TripInstance,
} from '../../domain/timetable/tripInstance';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../screenParams';

export function TimetableScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Timetable'>) {
  const today = useToday();
  const selectedDate = params.date ?? today;
  const openService = useCallback(
    (trip: TripInstance) =>
      navigation.navigate('Service', getTripInstanceId(trip)),
    [navigation],
  );
  return (
    <RouteDirectionLayout
      title="Timetable"
      id={params}
      skeleton={<RouteDirectionSkeleton variant="timetable" />}
      onBack={navigation.goBack}
      onSwap={directionId => navigation.setParams({ directionId })}
    >
      {routeDirection =>
        isSupportedDate(selectedDate) ? (
          <RouteTimetable
            routeDirection={routeDirection}
            date={selectedDate}
            onSelectDate={date => navigation.setParams({ date })}
            onTripPress={openService}
            onFindDirectCoach={() => navigation.navigate('DirectCoaches')}
          />
        ) : (
          <NotFoundState subject="Page" />
        )
      }
    </RouteDirectionLayout>
  );
}
