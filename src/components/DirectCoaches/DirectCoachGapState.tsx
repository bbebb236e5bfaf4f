import type { DirectCoachGap } from '../../domain/directCoaches/directCoachDay';
import type { IsoDate } from '../../domain/time/calendar';
import { NoCoachesState } from '../Days/NoCoachesState';
import { OutOfDateState } from '../Timetable/OutOfDateState';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  gap: DirectCoachGap;
  onSelectDate(date: IsoDate): void;
  onChooseDestination(): void;
}

const TITLES = {
  noneOnDate: 'No direct coach on this day',
  noMoreToday: 'No more direct coaches today',
};

export function DirectCoachGapState({
  gap,
  onSelectDate,
  onChooseDestination,
}: Props) {
  const chooseAction = {
    label: 'Choose another stop',
    onPress: onChooseDestination,
  };
  switch (gap.kind) {
    case 'unreachable':
      return (
        <EmptyState
          icon="map-marker-off-outline"
          title="No direct coach between these stops"
          description="Try a different start or destination."
          action={chooseAction}
        />
      );
    case 'outOfDate':
      return <OutOfDateState />;
    case 'noneOnDate':
    case 'noMoreToday':
      return (
        <NoCoachesState
          title={TITLES[gap.kind]}
          nextDate={gap.nextDate}
          onSelectDate={onSelectDate}
          fallbackAction={chooseAction}
        />
      );
  }
}
