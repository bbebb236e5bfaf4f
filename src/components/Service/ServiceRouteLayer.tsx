import { memo } from 'react';
import { getItem } from '../../domain/getItem';
import {
  findStopRole,
  type PassengerStops,
} from '../../domain/service/passengerStops';
import type { Service } from '../../domain/service/service';
import { RouteLine } from '../Map/RouteLine';
import { RouteStopMarker } from '../Map/RouteStopMarker';
import { StopMarker } from '../Map/StopMarker';

interface Props {
  service: Service;
  passedStopCount: number;
  reachedStopIndex: number;
  passengerStops: PassengerStops;
  onStopPress(stopIndex: number): void;
}

/** The route line and the stops. They redraw at each stop, not when the vehicle moves between stops. */
export const ServiceRouteLayer = memo(function ServiceRouteLayer({
  service: { instance, path, stops },
  passedStopCount,
  reachedStopIndex,
  passengerStops,
  onStopPress,
}: Props) {
  const routeId = instance.route.id;
  const { points } = path.line;
  const splitIndex = getItem(path.stopPointIndexes, reachedStopIndex);
  return (
    <>
      <RouteLine
        points={points.slice(0, splitIndex + 1)}
        routeId={routeId}
        isPassed
      />
      <RouteLine points={points.slice(splitIndex)} routeId={routeId} />
      {stops.map((stop, stopIndex) => {
        const key = getItem(instance.pattern.sequences, stopIndex);
        const isPassed = stopIndex < passedStopCount;
        const onPress = () => onStopPress(stopIndex);
        return findStopRole(passengerStops, stopIndex) && !isPassed ? (
          <StopMarker
            key={key}
            stop={stop}
            variant="selected"
            onPress={onPress}
          />
        ) : (
          <RouteStopMarker
            key={key}
            stop={stop}
            routeId={routeId}
            isTerminus={stopIndex === 0 || stopIndex === stops.length - 1}
            isPassed={isPassed}
            onPress={onPress}
          />
        );
      })}
    </>
  );
});
