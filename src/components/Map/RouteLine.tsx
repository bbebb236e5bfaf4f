import { memo } from 'react';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { Coordinates } from '../../domain/geo/coordinates';
import { getRouteColor } from '../../theme/routeColors';
import { useTheme } from '../../theme/ThemeContext';

interface Props {
  points: Coordinates[];
  routeId: string;
  isPassed?: boolean;
}

export const ROUTE_LINE_WIDTH = 5;

export const RouteLine = memo(function RouteLine({
  points,
  routeId,
  isPassed = false,
}: Props) {
  const { MapLine } = usePlatformAdapters();
  const { colors, colorScheme } = useTheme();
  if (points.length < 2) {
    return null;
  }
  const routeColor = getRouteColor(routeId).line[colorScheme];
  return (
    <MapLine
      points={points}
      color={isPassed ? colors.inactive : routeColor}
      width={ROUTE_LINE_WIDTH}
      // Where a route uses one road twice, the part that is still ahead is on top.
      zIndex={isPassed ? 0 : 1}
    />
  );
});
