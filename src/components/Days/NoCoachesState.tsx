import type { IsoDate } from '../../domain/time/calendar';
import { formatLongDate, formatShortDate } from '../../domain/time/formatTime';
import { EmptyState } from '../ui/EmptyState';
import type { LabeledAction } from '../ui/InlineAction';

interface Props {
  title: string;
  /** The next date with a coach; null when the timetable has none. */
  nextDate: IsoDate | null;
  onSelectDate(date: IsoDate): void;
  /** Offered when `nextDate` is null. */
  fallbackAction: LabeledAction;
}

export function NoCoachesState({
  title,
  nextDate,
  onSelectDate,
  fallbackAction,
}: Props) {
  if (nextDate === null) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={title}
        description="The timetable has no later ones."
        action={fallbackAction}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-remove-outline"
      title={title}
      description={`The next one is on ${formatLongDate(nextDate)}.`}
      action={{
        label: `Show ${formatShortDate(nextDate)}`,
        onPress: () => onSelectDate(nextDate),
      }}
    />
  );
}
