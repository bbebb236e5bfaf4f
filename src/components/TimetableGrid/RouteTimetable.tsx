import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  getRouteDirectionKey,
  type RouteDirection,
} from '../../domain/routes/routeDirection';
import type { IsoDate } from '../../domain/time/calendar';
import { formatShortDate } from '../../domain/time/formatTime';
import type { TripInstance } from '../../domain/timetable/tripInstance';
import { getTimetableDay } from '../../domain/timetableGrid/timetableDay';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useTimetable } from '../../hooks/useTimetable';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { DayPicker } from '../Days/DayPicker';
import { NoCoachesState } from '../Days/NoCoachesState';
import { DirectionHeading } from '../Routes/DirectionHeading';
import { OutOfDateState } from '../Timetable/OutOfDateState';
import { EarlierServiceLinks } from './EarlierServiceLinks';
import { GridBody } from './GridBody';
import { GridHeader } from './GridHeader';
import { useRenderWindow } from './useRenderWindow';

interface Props {
  routeDirection: RouteDirection;
  date: IsoDate;
  onSelectDate(date: IsoDate): void;
  /** Keep its identity, or every cell re-renders. */
  onTripPress(trip: TripInstance): void;
  onFindDirectCoach(): void;
}

const GRID_HEADER_INDEX = 1;

/** One scrolling page, so that the heading leaves room for the grid on a small screen. */
export function RouteTimetable({
  routeDirection,
  date,
  onSelectDate,
  onTripPress,
  onFindDirectCoach,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useBottomPadding();
  const timetable = useTimetable();
  const columnScrollOffset = useSharedValue(0);
  const { renderWindow, onScroll, onHeadingLayout } = useRenderWindow();
  const day = useMemo(
    () => getTimetableDay(timetable, routeDirection, date),
    [date, routeDirection, timetable],
  );
  return (
    <ScrollView
      testID="timetable-page"
      stickyHeaderIndices={[GRID_HEADER_INDEX]}
      onScroll={onScroll}
      scrollEventThrottle={16}
      contentContainerStyle={{ paddingBottom }}
    >
      <View onLayout={onHeadingLayout} style={styles.heading}>
        <DirectionHeading
          routeDirection={routeDirection}
          detail={formatShortDate(date)}
        />
        <DayPicker selectedDate={date} onSelect={onSelectDate} />
        <EarlierServiceLinks day={day} onSelectDate={onSelectDate} />
      </View>
      <View>
        {day.kind === 'grid' && (
          <GridHeader grid={day.grid} scrollOffset={columnScrollOffset} />
        )}
      </View>
      {day.kind === 'grid' && (
        <GridBody
          key={getRouteDirectionKey(routeDirection)}
          grid={day.grid}
          renderWindow={renderWindow}
          scrollOffset={columnScrollOffset}
          onTripPress={onTripPress}
        />
      )}
      {day.kind === 'outOfDate' && <OutOfDateState />}
      {day.kind === 'noServices' && (
        <NoCoachesState
          title="No services on this day"
          nextDate={day.nextDate}
          onSelectDate={onSelectDate}
          fallbackAction={{
            label: 'Find a direct coach',
            onPress: onFindDirectCoach,
          }}
        />
      )}
    </ScrollView>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    heading: {
      gap: space.sm,
      paddingHorizontal: space.gutter,
      paddingTop: space.xs,
      paddingBottom: space.sm,
    },
  });
