import { memo } from 'react';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { Stop } from '../../domain/timetable/model';
import { getRouteColor } from '../../theme/routeColors';
import { ROUTE_STOP_IMAGES } from './markerImages';
import { MARKER_Z_INDEXES } from './markerZIndexes';

interface Props {
  stop: Stop;
  routeId: string;
  isTerminus?: boolean;
  isPassed?: boolean;
  onPress?(stop: Stop): void;
}

/** A stop on a `RouteLine`, in the route's color or grey once passed. */
export const RouteStopMarker = memo(function RouteStopMarker({
  stop,
  routeId,
  isTerminus = false,
  isPassed = false,
  onPress,
}: Props) {
  const { MapMarker } = usePlatformAdapters();
  const images =
    ROUTE_STOP_IMAGES[isPassed ? 'passed' : getRouteColor(routeId).name];
  return (
    <MapMarker
      coordinates={stop}
      label={stop.name}
      image={isTerminus ? images.terminus : images.stop}
      zIndex={MARKER_Z_INDEXES[isPassed ? 'passedStop' : 'stop']}
      onPress={onPress && (() => onPress(stop))}
    />
  );
});
