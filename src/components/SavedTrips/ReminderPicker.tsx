import { StyleSheet, View } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import {
  isLeadTimeAvailable,
  REMINDER_LEAD_MINUTES,
} from '../../domain/savedTrips/reminderPlan';
import {
  findReminderRecord,
  formatReminderRecord,
} from '../../domain/savedTrips/reminderStatus';
import type { Reminder, SavedTrip } from '../../domain/savedTrips/savedTrip';
import type { StopRole } from '../../domain/service/passengerStops';
import type { Instant } from '../../domain/time/calendar';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useReminderRecords } from '../../hooks/useSavedTrips';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { SectionLabel } from '../ui/SectionLabel';
import { ThemedText } from '../ui/ThemedText';
import { ReminderOption } from './ReminderOption';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';

interface Props {
  trip: SavedTrip;
  stopRole: StopRole;
  /** The displayed time of the boarding or the arrival. */
  callTime: Instant;
  onChange(reminder: Reminder | null): void;
}

const TITLES = {
  boarding: 'Remind me before I board',
  alighting: 'Remind me before I get off',
};

export function ReminderPicker({ trip, stopRole, callTime, onChange }: Props) {
  const styles = useThemedStyles(createStyles);
  const { clock, configuration } = usePlatformAdapters();
  const { permission, requestNotificationPermission } =
    useNotificationPermission();
  const record = findReminderRecord(trip, stopRole, useReminderRecords());
  const { availableLeads, recordText } = useClockSelector(now => ({
    availableLeads: REMINDER_LEAD_MINUTES.filter(minutes =>
      isLeadTimeAvailable(callTime, minutes, now),
    ),
    recordText:
      record && formatReminderRecord(record, now, configuration.timeZone),
  }));
  const reminder = trip[stopRole]?.reminder ?? null;
  const selectedLead =
    permission === 'granted' ? reminder?.leadMinutes : undefined;

  async function chooseLead(leadMinutes: number) {
    if (leadMinutes === selectedLead && record) {
      return;
    }
    if (permission !== 'granted') {
      await requestNotificationPermission();
    }
    // The choice is kept after a refusal, and applies once the setting is changed.
    onChange({ leadMinutes, createdAt: clock.getNow() });
  }

  return (
    <View style={styles.picker}>
      <SectionLabel title={TITLES[stopRole]} />
      <View
        role="radiogroup"
        aria-label={TITLES[stopRole]}
        style={styles.options}
      >
        <ReminderOption
          label="Off"
          spokenLabel="No reminder"
          isSelected={selectedLead === undefined}
          onPress={() => onChange(null)}
        />
        {REMINDER_LEAD_MINUTES.map(minutes => (
          <ReminderOption
            key={minutes}
            label={`${minutes} min`}
            spokenLabel={`${minutes} minutes before`}
            isSelected={minutes === selectedLead}
            isDisabled={
              minutes !== selectedLead && !availableLeads.includes(minutes)
            }
            onPress={() => chooseLead(minutes)}
          />
        ))}
      </View>
      {reminder && <ReminderPermissionBanner />}
      {selectedLead !== undefined && (
        <View accessible aria-live="polite">
          <ThemedText variant="labelStrong">
            {recordText ?? 'Reminder not set yet'}
          </ThemedText>
          <ThemedText variant="metadata" color="textMuted">
            It waits for a late coach only while Waypost is open and online, so
            it may come early.
          </ThemedText>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    picker: { gap: space.sm, paddingVertical: space.xs },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  });
