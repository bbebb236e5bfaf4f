import { StyleSheet, View } from 'react-native';
import { formatSpokenEntry } from '../../domain/departures/formatBoardEntry';
import {
  formatDistanceFromUser,
  type UserLocation,
} from '../../domain/location/userLocation';
import { joinMetadata, joinSpokenParts } from '../../domain/text/joinText';
import { formatStopDetails } from '../../domain/timetable/formatStop';
import type { Stop } from '../../domain/timetable/model';
import { useNextDeparture } from '../../hooks/useNextDeparture';
import { useTimetable } from '../../hooks/useTimetable';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { NextDepartureSummary } from '../Departures/NextDepartureSummary';
import { useNoDepartureText } from '../Departures/useNoDepartureText';
import { LiveStatusBanner } from '../Live/LiveStatusBanner';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { TimeZoneNote } from '../ui/TimeZoneNote';

interface Props {
  stop: Stop;
  location: UserLocation;
  onPress(stop: Stop): void;
}

/** The selected stop's name and next departure. */
export function MapStopCard({ stop, location, onPress }: Props) {
  const styles = useThemedStyles(createStyles);
  const { timeZone } = useTimetable();
  const { departure, banner, refresh } = useNextDeparture(stop);
  const distance = formatDistanceFromUser(location, stop);
  const details = joinMetadata(
    formatStopDetails(stop),
    distance && `${distance} away`,
  );
  const noDepartureText = useNoDepartureText(stop);
  const spokenDeparture = departure
    ? formatSpokenEntry(departure, 'departure', timeZone)
    : noDepartureText;
  return (
    <>
      <PressableSurface
        aria-label={joinSpokenParts(stop.name, details, spokenDeparture)}
        onPress={() => onPress(stop)}
        style={styles.card}
      >
        <View style={styles.heading}>
          <View style={styles.titles}>
            <ThemedText variant="rowTitleStrong">{stop.name}</ThemedText>
            {details !== '' && (
              <ThemedText variant="metadata" color="textMuted">
                {details}
              </ThemedText>
            )}
          </View>
          <ThemedIcon name="chevron-right" size={22} color="textMuted" />
        </View>
        {departure ? (
          <NextDepartureSummary entry={departure} />
        ) : (
          <ThemedText color="textSecondary">{noDepartureText}</ThemedText>
        )}
        {departure && <TimeZoneNote />}
      </PressableSurface>
      <FontScaleLimit>
        <LiveStatusBanner
          banner={banner}
          onRetry={refresh}
          style={styles.banner}
        />
      </FontScaleLimit>
    </>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    card: { gap: 10, padding: space.gutter },
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    titles: { flex: 1, gap: space.xxs },
    banner: { marginHorizontal: space.sm, marginBottom: space.sm },
  });
