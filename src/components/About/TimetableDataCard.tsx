import { StyleSheet, View } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { formatCount } from '../../domain/text/formatCount';
import { formatPastTime } from '../../domain/time/formatPastTime';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useOptionalTimetable } from '../../hooks/useTimetable';
import { useTimetableRefresh } from '../../hooks/useTimetableRefresh';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ActionButton } from '../ui/ActionButton';
import { createCardStyles } from '../ui/cardStyles';
import { showNotice } from '../ui/showNotice';
import { DetailRow } from './DetailRow';

export function TimetableDataCard() {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const { operatorName, timeZone } = usePlatformAdapters().configuration;
  const isOnline = useIsOnline();
  const timetable = useOptionalTimetable();
  const { fetchedAt, isRefreshing, refreshTimetable } = useTimetableRefresh();
  const lastUpdated = useClockSelector(now =>
    fetchedAt === null
      ? 'Not downloaded yet'
      : formatPastTime(fetchedAt, now, timeZone),
  );

  async function refreshAndReportResult() {
    const isUpdated = await refreshTimetable();
    showNotice(
      isUpdated
        ? { title: 'The timetable is up to date' }
        : {
            title: "Couldn't update the timetable",
            description: isOnline
              ? 'Nothing was changed. Try again later.'
              : "You're offline. Try again when you have a connection.",
          },
    );
  }

  return (
    <View style={[cardStyles.filled, styles.card]}>
      <DetailRow label="Operator" value={operatorName} />
      <DetailRow label="Last checked" value={lastUpdated} />
      {timetable && (
        <DetailRow
          label="Network"
          value={`${formatCount(timetable.stops.length, 'stop')}, ${formatCount(timetable.routes.length, 'route')}`}
        />
      )}
      {timetable && timetable.skippedRecordCount > 0 && (
        <DetailRow
          label="Skipped"
          value={`${formatCount(timetable.skippedRecordCount, 'record')} with errors`}
        />
      )}
      <ActionButton
        variant="outlined"
        icon="refresh"
        label="Refresh timetable"
        isBusy={isRefreshing}
        onPress={refreshAndReportResult}
      />
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    card: { gap: space.md },
  });
