import { StyleSheet, View } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { formatNextReminder } from '../../domain/savedTrips/reminderStatus';
import type { SavedTrip } from '../../domain/savedTrips/savedTrip';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useReminderRecords } from '../../hooks/useSavedTrips';
import { useService } from '../../hooks/useService';
import { useOptionalTimetable } from '../../hooks/useTimetable';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ActionButton } from '../ui/ActionButton';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { RemovedTripCard } from './RemovedTripCard';
import { SavedTripCard } from './SavedTripCard';
import { useSavedTripActions } from './useSavedTripActions';

interface Props {
  trip: SavedTrip;
  isEditing: boolean;
}

export function SavedTripItem({ trip, isEditing }: Props) {
  const styles = useThemedStyles(createStyles);
  const { timeZone } = usePlatformAdapters().configuration;
  const { removeTrip } = useSavedTripActions();
  const service = useService(trip);
  const isRemoved = useOptionalTimetable() !== null && !service;
  const records = useReminderRecords();
  const reminderText = useClockSelector(now =>
    formatNextReminder(trip, records, now, timeZone),
  );
  return (
    <View style={styles.item}>
      {isRemoved ? (
        <RemovedTripCard trip={trip} />
      ) : (
        <SavedTripCard trip={trip} service={service} />
      )}
      {reminderText && (
        <View style={styles.reminder}>
          <ThemedIcon
            name="bell-ring-outline"
            size={16}
            color="textSecondary"
          />
          <ThemedText variant="label" color="textSecondary" style={styles.text}>
            {reminderText}
          </ThemedText>
        </View>
      )}
      {(isEditing || isRemoved) && (
        <ActionButton
          variant="outlined"
          icon="trash-can-outline"
          label="Remove trip"
          spokenLabel={`Remove trip, ${trip.directionLabel}`}
          onPress={() => removeTrip(trip)}
        />
      )}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    item: { gap: 6, paddingBottom: 6 },
    reminder: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.xs,
    },
    text: { flexShrink: 1 },
  });
