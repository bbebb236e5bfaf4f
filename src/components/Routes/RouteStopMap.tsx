import { useMemo } from 'react';
import { getDirectionMap } from '../../domain/routes/directionMap';
import type { DirectionStop } from '../../domain/routes/directionStops';
import type { RouteDirection } from '../../domain/routes/routeDirection';
import type { Stop } from '../../domain/timetable/model';
import { useTimetable } from '../../hooks/useTimetable';
import { RouteLine } from '../Map/RouteLine';
import { RouteStopMarker } from '../Map/RouteStopMarker';
import { ThemedMap } from '../Map/ThemedMap';

interface Props {
  routeDirection: RouteDirection;
  directionStops: DirectionStop[];
  onStopPress(stop: Stop): void;
}

export function RouteStopMap({
  routeDirection,
  directionStops,
  onStopPress,
}: Props) {
  const timetable = useTimetable();
  const routeId = routeDirection.route.id;
  const { line, pins, bounds } = useMemo(
    () => getDirectionMap(timetable, routeDirection, directionStops),
    [directionStops, routeDirection, timetable],
  );
  return (
    <ThemedMap initialBounds={bounds}>
      <RouteLine points={line} routeId={routeId} />
      {pins.map(({ stop, isTerminus }) => (
        <RouteStopMarker
          key={stop.id}
          stop={stop}
          routeId={routeId}
          isTerminus={isTerminus}
          onPress={onStopPress}
        />
      ))}
    </ThemedMap>
  );
}
