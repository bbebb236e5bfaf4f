import { memo } from 'react';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { TripPath } from '../../domain/service/tripPath';
import {
  listPointsSinceLastStop,
  type TripPosition,
} from '../../domain/service/tripPosition';
import { useTheme } from '../../theme/ThemeContext';
import { ROUTE_LINE_WIDTH } from '../Map/RouteLine';

interface Props {
  path: TripPath;
  position: TripPosition;
}

/** Covers the route line in grey from the last passed stop to the vehicle, so that the line itself need not redraw. */
export const VehicleTrail = memo(function VehicleTrail({
  path,
  position,
}: Props) {
  const { MapLine } = usePlatformAdapters();
  const { colors } = useTheme();
  const points = listPointsSinceLastStop(path, position);
  if (points.length === 0) {
    return null;
  }
  return (
    <MapLine
      points={points}
      color={colors.inactive}
      width={ROUTE_LINE_WIDTH}
      zIndex={2}
    />
  );
});
