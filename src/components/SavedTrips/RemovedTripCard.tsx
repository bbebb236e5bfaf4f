import { StyleSheet, View } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { SavedTrip } from '../../domain/savedTrips/savedTrip';
import { formatSavedCall } from '../../domain/savedTrips/savedTripSummary';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { RouteCodeChip } from '../ui/RouteCodeChip';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  trip: SavedTrip;
}

/** A saved trip that the current timetable lacks. */
export function RemovedTripCard({ trip }: Props) {
  const { timeZone } = usePlatformAdapters().configuration;
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible style={[cardStyles.filled, styles.card]}>
      <RouteCodeChip
        route={{ id: trip.routeId, code: trip.routeCode }}
        size="medium"
      />
      <View style={styles.text}>
        <ThemedText variant="rowTitle">{trip.directionLabel}</ThemedText>
        <ThemedText variant="metadataName" color="textMuted">
          {formatSavedCall(trip, timeZone)}
        </ThemedText>
        <ThemedText variant="labelStrong" color="warningText">
          No longer in the timetable
        </ThemedText>
      </View>
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
    text: { flex: 1, gap: space.xs },
  });
