import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { formatDistance } from '../../domain/stops/formatDistance';
import { UNSERVED_STOP_TEXT } from '../../domain/stops/formatSpokenStop';
import { findNearestServedStop } from '../../domain/stops/nearestStops';
import type { Stop } from '../../domain/timetable/model';
import { useTimetable } from '../../hooks/useTimetable';
import { OutOfDateState } from '../Timetable/OutOfDateState';
import { CardRow } from '../ui/CardRow';
import { EmptyState } from '../ui/EmptyState';
import type { EmptyReason } from './boardItems';

interface Props {
  reason: EmptyReason;
  stop: Stop;
  onViewTimetable(): void;
}

const TEXTS = {
  noMoreToday: { icon: 'weather-night', title: 'No more departures today' },
  noDeparturesThisWeek: {
    icon: 'weather-night',
    title: 'No more departures today',
    description: 'No coach leaves this stop in the next 7 days.',
  },
  noArrivalsSoon: {
    icon: 'bus-clock',
    title: 'No arrivals in the next 3 hours',
  },
} as const;

export function BoardEmptyState({ reason, stop, onViewTimetable }: Props) {
  if (reason === 'unserved') {
    return <UnservedStopState stop={stop} />;
  }
  if (reason === 'outOfDate') {
    return <OutOfDateState />;
  }
  return (
    <EmptyState
      {...TEXTS[reason]}
      action={{
        label: 'View timetable',
        variant: 'link',
        onPress: onViewTimetable,
      }}
    />
  );
}

function UnservedStopState({ stop }: Pick<Props, 'stop'>) {
  const navigation = useNavigation();
  const { stops } = useTimetable();
  const nearest = useMemo(
    () => findNearestServedStop(stops, stop),
    [stop, stops],
  );
  return (
    <>
      <EmptyState
        icon="bus-stop-uncovered"
        title={UNSERVED_STOP_TEXT}
        description="No coach calls at this stop in the current timetable."
      />
      {nearest && (
        <CardRow
          title={nearest.stop.name}
          subtitle={`Nearest stop with coaches · ${formatDistance(nearest.distanceMeters)}`}
          icon="bus-stop"
          onPress={() =>
            navigation.dispatch(
              StackActions.push('StopDetail', { stopId: nearest.stop.id }),
            )
          }
        />
      )}
    </>
  );
}
