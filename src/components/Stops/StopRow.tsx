import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatDistanceFromUser,
  type UserLocation,
} from '../../domain/location/userLocation';
import {
  formatStopRouteSummary,
  formatSpokenStop,
} from '../../domain/stops/formatSpokenStop';
import { isStopServed } from '../../domain/stops/nearestStops';
import { formatStopDetails } from '../../domain/timetable/formatStop';
import { listStopRoutes } from '../../domain/timetable/lookup';
import type { Stop } from '../../domain/timetable/model';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useTimetable } from '../../hooks/useTimetable';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { FavoriteStarButton } from '../Favorites/FavoriteStarButton';
import { PressableSurface } from '../ui/PressableSurface';
import { RouteChipList } from '../ui/RouteChipList';
import { ThemedText } from '../ui/ThemedText';
import { HighlightedText } from './HighlightedText';

interface Props {
  stop: Stop;
  onPress(stop: Stop): void;
  queryWords?: readonly string[];
  /** Adds the distance once the position is known. */
  location?: UserLocation;
  hasFavoriteStar?: boolean;
}

export const StopRow = memo(function StopRow({
  stop,
  onPress,
  queryWords = [],
  location,
  hasFavoriteStar = false,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const timetable = useTimetable();
  const routeSummary = formatStopRouteSummary(timetable, stop);
  const details = formatStopDetails(stop);
  const distance = location ? formatDistanceFromUser(location, stop) : null;
  const distanceText = distance !== null && (
    <ThemedText variant="time">{distance}</ThemedText>
  );
  return (
    <View style={styles.row}>
      <PressableSurface
        aria-label={formatSpokenStop(timetable, stop, distance)}
        onPress={() => onPress(stop)}
        style={[styles.body, !hasFavoriteStar && styles.bodyWithoutStar]}
      >
        <View style={styles.description}>
          <ThemedText variant="rowTitle">
            <HighlightedText text={stop.name} queryWords={queryWords} />
          </ThemedText>
          <View style={styles.details}>
            {isLargeText && distanceText}
            {details !== '' && (
              <ThemedText
                variant="metadata"
                color="textMuted"
                style={styles.wrapping}
              >
                <HighlightedText text={stop.code} queryWords={queryWords} />
                {details.slice(stop.code.length)}
              </ThemedText>
            )}
            {routeSummary === null ? (
              <RouteChipList routes={listStopRoutes(timetable, stop)} />
            ) : (
              <ThemedText
                variant="metadata"
                color={isStopServed(stop) ? 'textMuted' : 'warningText'}
                style={styles.wrapping}
              >
                {routeSummary}
              </ThemedText>
            )}
          </View>
        </View>
        {!isLargeText && distanceText}
      </PressableSurface>
      {hasFavoriteStar && <FavoriteStarButton stop={stop} />}
      <View style={styles.divider} />
    </View>
  );
});

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
    body: {
      flex: 1,
      minHeight: 72,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: space.md,
      paddingLeft: space.gutter,
      paddingRight: space.xs,
    },
    bodyWithoutStar: { paddingRight: space.md },
    description: { flex: 1, gap: space.xs },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      rowGap: space.xs,
    },
    wrapping: { flexShrink: 1 },
    divider: {
      position: 'absolute',
      bottom: 0,
      left: space.gutter,
      right: space.gutter,
      height: 1,
      backgroundColor: colors.border,
    },
  });
