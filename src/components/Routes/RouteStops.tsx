import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  countDistinctStops,
  listDirectionStops,
} from '../../domain/routes/directionStops';
import {
  getRouteDirectionKey,
  type RouteDirection,
} from '../../domain/routes/routeDirection';
import { formatCount } from '../../domain/text/formatCount';
import type { Stop } from '../../domain/timetable/model';
import { useTimetable } from '../../hooks/useTimetable';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { BottomActionBar } from '../ui/BottomActionBar';
import { FullScreenState } from '../ui/FullScreenState';
import { ListMapToggle, type ListMapView } from '../ui/ListMapToggle';
import { DirectionHeading } from './DirectionHeading';
import { RouteStopList } from './RouteStopList';
import { RouteStopMap } from './RouteStopMap';

interface Props {
  routeDirection: RouteDirection;
  onStopPress(stop: Stop): void;
  onTimetablePress(): void;
  onBack(): void;
}

export function RouteStops({
  routeDirection,
  onStopPress,
  onTimetablePress,
  onBack,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const timetable = useTimetable();
  const [view, setView] = useState<ListMapView>('list');
  const directionStops = useMemo(
    () => listDirectionStops(timetable, routeDirection),
    [routeDirection, timetable],
  );

  if (directionStops.length === 0) {
    return (
      <FullScreenState
        icon="bus-alert"
        title="No scheduled coaches"
        description="The timetable has no stops for this direction of the route."
        action={{ label: 'Go back', onPress: onBack }}
      />
    );
  }
  return (
    <>
      <View style={styles.heading}>
        <DirectionHeading
          routeDirection={routeDirection}
          detail={formatCount(countDistinctStops(directionStops), 'stop')}
        />
        <ListMapToggle view={view} onSelect={setView} />
      </View>
      {/* The key resets the scroll position and the camera after a swap. */}
      <View key={getRouteDirectionKey(routeDirection)} style={styles.content}>
        {view === 'list' ? (
          <RouteStopList
            routeId={routeDirection.route.id}
            directionStops={directionStops}
            onStopPress={onStopPress}
          />
        ) : (
          <RouteStopMap
            routeDirection={routeDirection}
            directionStops={directionStops}
            onStopPress={onStopPress}
          />
        )}
      </View>
      <BottomActionBar
        label="Timetable"
        icon="calendar-clock"
        onPress={onTimetablePress}
      />
    </>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    heading: {
      gap: space.md,
      paddingHorizontal: space.gutter,
      paddingTop: space.xs,
      paddingBottom: space.sm,
    },
    content: { flex: 1 },
  });
