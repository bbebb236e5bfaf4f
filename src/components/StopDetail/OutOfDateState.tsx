import { useTimetableRefresh } from '../../hooks/useTimetableRefresh';
import { EmptyState } from '../ui/EmptyState';

export function OutOfDateState() {
  const { isRefreshing, refreshTimetable } = useTimetableRefresh();
  return (
    <EmptyState
      icon="calendar-alert"
      title="This timetable is out of date"
      action={{
        label: 'Refresh timetable',
        isBusy: isRefreshing,
        onPress: refreshTimetable,
      }}
    />
  );
}
