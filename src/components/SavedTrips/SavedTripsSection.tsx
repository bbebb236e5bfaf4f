import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { hasReminder } from '../../domain/savedTrips/reminderStatus';
import { getTripInstanceKey } from '../../domain/timetable/tripInstance';
import { useSavedTrips } from '../../hooks/useSavedTrips';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { SectionLabel } from '../ui/SectionLabel';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';
import { SavedTripItem } from './SavedTripItem';

interface Props {
  /** Adds a Remove button to each trip. */
  isEditing?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The saved trips with their heading. Renders nothing without any. */
export function SavedTripsSection({ isEditing = false, style }: Props) {
  const styles = useThemedStyles(createStyles);
  const trips = useSavedTrips();
  if (trips.length === 0) {
    return null;
  }
  return (
    <View style={[styles.section, style]}>
      <SectionLabel title={trips.length === 1 ? 'My trip' : 'My trips'} />
      {trips.some(hasReminder) && <ReminderPermissionBanner />}
      {trips.map(trip => (
        <SavedTripItem
          key={getTripInstanceKey(trip)}
          trip={trip}
          isEditing={isEditing}
        />
      ))}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({ section: { gap: space.sm } });
