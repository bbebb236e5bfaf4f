import { memo } from 'react';
import { getItem } from '../../domain/getItem';
import type { Service } from '../../domain/service/service';
import { RouteLine } from '../Map/RouteLine';
import { RouteStopMarker } from '../Map/RouteStopMarker';

interface Props {
  service: Service;
  passedStopCount: number;
  onStopPress(stopIndex: number): void;
}

/** The route line and the stops. They redraw when a stop is passed, not when the vehicle moves. */
export const ServiceRouteLayer = memo(function ServiceRouteLayer({
  service: { instance, path, stops },
  passedStopCount,
  onStopPress,
}: Props) {
  const routeId = instance.route.id;
  const { points } = path.line;
  const splitIndex = getItem(
    path.stopPointIndexes,
    Math.max(0, passedStopCount - 1),
  );
  return (
    <>
      <RouteLine
        points={points.slice(0, splitIndex + 1)}
        routeId={routeId}
        isPassed
      />
      <RouteLine points={points.slice(splitIndex)} routeId={routeId} />
      {stops.map((stop, stopIndex) => (
        <RouteStopMarker
          key={getItem(instance.pattern.sequences, stopIndex)}
          stop={stop}
          routeId={routeId}
          isTerminus={stopIndex === 0 || stopIndex === stops.length - 1}
          isPassed={stopIndex < passedStopCount}
          onPress={() => onStopPress(stopIndex)}
        />
      ))}
    </>
  );
});
