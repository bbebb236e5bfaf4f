import type { Ride } from '../../domain/directCoaches/directCoachResult';
import {
  getReturnStops,
  type StopPair,
  type StopPairIds,
} from '../../domain/directCoaches/reachableStops';
import { useTimetable } from '../../hooks/useTimetable';
import { EmptyState } from '../ui/EmptyState';
import { NotFoundState } from '../ui/NotFoundState';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { DirectCoachList } from './DirectCoachList';
import { StopPairCard } from './StopPairCard';

interface Props extends StopPairIds {
  onChooseStop(field: keyof StopPair): void;
  onChangeStops(stops: StopPair): void;
  onRidePress(ride: Ride): void;
}

export function DirectCoachSearch({
  fromStopId,
  toStopId,
  onChooseStop,
  onChangeStops,
  onRidePress,
}: Props) {
  const timetable = useTimetable();
  const [from, to] = [fromStopId, toStopId].map(stopId =>
    stopId === undefined ? undefined : timetable.findStop(stopId),
  );
  if ((fromStopId !== undefined && !from) || (toStopId !== undefined && !to)) {
    return <NotFoundState subject="Stop" />;
  }

  const stops = from && to && { from, to };
  // The To list depends on the From stop, so From is chosen first.
  const chooseNextStop = () => onChooseStop(from ? 'to' : 'from');
  const stopPairCard = (
    <StopPairCard
      from={from}
      to={to}
      onFromPress={() => onChooseStop('from')}
      onToPress={chooseNextStop}
      onSwap={() => stops && onChangeStops(getReturnStops(timetable, stops))}
    />
  );
  if (stops) {
    return (
      <DirectCoachList
        stops={stops}
        stopPairCard={stopPairCard}
        onRidePress={onRidePress}
        onChooseDestination={chooseNextStop}
      />
    );
  }
  return (
    <ScreenScrollView>
      {stopPairCard}
      <EmptyState
        icon="map-marker-path"
        title={from ? 'Where are you going?' : 'Where do you start?'}
        description="See every coach that takes you there without a change. This works offline too."
        action={{
          label: from ? 'Choose where you finish' : 'Choose where you start',
          onPress: chooseNextStop,
        }}
      />
    </ScreenScrollView>
  );
}
