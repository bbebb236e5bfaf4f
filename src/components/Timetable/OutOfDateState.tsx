import { useState } from 'react';
import { useTimetableRefresh } from '../../hooks/useTimetableRefresh';
import { EmptyState } from '../ui/EmptyState';

const DESCRIPTIONS = {
  initial: 'The copy on your phone has no times for this day.',
  failed: "Couldn't update it. Check your connection and try again.",
  unchanged: 'The operator has not published a newer one yet.',
};

/** For a date after every cached validity period. It unmounts when a refresh covers the date. */
export function OutOfDateState() {
  const { isRefreshing, refreshTimetable } = useTimetableRefresh();
  const [outcome, setOutcome] = useState<keyof typeof DESCRIPTIONS>('initial');

  async function refreshAndReportResult() {
    setOutcome((await refreshTimetable()) ? 'unchanged' : 'failed');
  }

  return (
    <EmptyState
      icon="calendar-alert"
      title="This timetable is out of date"
      description={DESCRIPTIONS[outcome]}
      action={{
        label: 'Refresh timetable',
        isBusy: isRefreshing,
        onPress: refreshAndReportResult,
      }}
    />
  );
}
