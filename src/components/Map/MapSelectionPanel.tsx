import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getItem } from '../../domain/getItem';
import type { UserLocation } from '../../domain/location/userLocation';
import type { Stop } from '../../domain/timetable/model';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { StopRow } from '../Stops/StopRow';
import { SectionLabel } from '../ui/SectionLabel';
import { MapStopCard } from './MapStopCard';

interface Props {
  /** One stop, or several at one position. */
  stops: Stop[];
  location: UserLocation;
  onStopSelect(stop: Stop): void;
}

/** The floating card: the selected stop, or a choice between stops that no zoom separates. */
export function MapSelectionPanel({ stops, location, onStopSelect }: Props) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const firstStop = getItem(stops, 0);
  return (
    <View style={styles.surface}>
      <ScrollView
        // Other stops start at the top, with their own live data.
        key={`${firstStop.id}/${stops.length}`}
        alwaysBounceVertical={false}
        style={styles.scrollView}
      >
        {stops.length === 1 ? (
          <MapStopCard
            stop={firstStop}
            location={location}
            onPress={({ id }) =>
              navigation.navigate('StopDetail', { stopId: id })
            }
          />
        ) : (
          <View style={styles.choices}>
            <SectionLabel
              title={`${stops.length} stops here`}
              style={styles.label}
            />
            {stops.map(stop => (
              <StopRow key={stop.id} stop={stop} onPress={onStopSelect} />
            ))}
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors, floatingShadow, radius, space }: Theme) =>
  StyleSheet.create({
    surface: {
      flexShrink: 1,
      borderWidth: 1,
      borderColor: colors.floatingBorder,
      borderRadius: radius.summary,
      backgroundColor: colors.surface,
      boxShadow: floatingShadow,
    },
    scrollView: { flexGrow: 0, borderRadius: radius.summary },
    // Hides the last row's divider.
    choices: { marginBottom: -1 },
    label: { paddingTop: space.gutter, paddingHorizontal: space.gutter },
  });
