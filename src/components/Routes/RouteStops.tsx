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
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useTimetable } from '../../hooks/useTimetable';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ActionButton } from '../ui/ActionButton';
import { FullScreenState } from '../ui/FullScreenState';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DirectionHeading } from './DirectionHeading';
import { RouteStopList } from './RouteStopList';
import { RouteStopMap } from './RouteStopMap';

interface Props {
  routeDirection: RouteDirection;
  onStopPress(stop: Stop): void;
  onTimetablePress(): void;
  onBack(): void;
}

const VIEW_SEGMENTS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
] as const;

export function RouteStops({
  routeDirection,
  onStopPress,
  onTimetablePress,
  onBack,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useBottomPadding();
  const timetable = useTimetable();
  const [view, setView] = useState('list');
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
        <SegmentedControl
          segments={VIEW_SEGMENTS}
          selectedValue={view}
          onSelect={setView}
        />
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
      <View style={[styles.footer, { paddingBottom }]}>
        <ActionButton
          label="Timetable"
          icon="calendar-clock"
          onPress={onTimetablePress}
        />
      </View>
    </>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    heading: {
      gap: space.md,
      paddingHorizontal: space.gutter,
      paddingTop: space.xs,
      paddingBottom: space.sm,
    },
    content: { flex: 1 },
    footer: {
      paddingHorizontal: space.gutter,
      paddingTop: space.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
