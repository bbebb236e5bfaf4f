import { FlashList } from '@shopify/flash-list';
import type { DirectionStop } from '../../domain/routes/directionStops';
import type { Stop } from '../../domain/timetable/model';
import { getRouteColor } from '../../theme/routeColors';
import { useTheme } from '../../theme/ThemeContext';
import { RouteStopRow } from './RouteStopRow';

interface Props {
  routeId: string;
  directionStops: DirectionStop[];
  onStopPress(stop: Stop): void;
}

export function RouteStopList({ routeId, directionStops, onStopPress }: Props) {
  const lineColor = getRouteColor(routeId).line[useTheme().colorScheme];
  return (
    <FlashList
      data={directionStops}
      keyExtractor={({ key }) => key}
      renderItem={({ item, index }) => (
        <RouteStopRow
          directionStop={item}
          lineColor={lineColor}
          isFirst={index === 0}
          isLast={index === directionStops.length - 1}
          onPress={onStopPress}
        />
      )}
    />
  );
}
