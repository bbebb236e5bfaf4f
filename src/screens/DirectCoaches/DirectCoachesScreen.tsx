import { useCallback } from 'react';
import { DirectCoachSearch } from '../../components/DirectCoaches/DirectCoachSearch';
import { DirectCoachesSkeleton } from '../../components/skeletons/DirectCoachesSkeleton';
import { TimetableGate } from '../../components/Timetable/TimetableGate';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import type { Ride } from '../../domain/directCoaches/directCoachResult';
import type { RootScreenProps } from '../screenParams';

export function DirectCoachesScreen({
  navigation,
  route: { params = {} },
}: RootScreenProps<'DirectCoaches'>) {
  const { fromStopId, toStopId } = params;
  const openService = useCallback(
    (ride: Ride) => navigation.navigate('Service', ride),
    [navigation],
  );
  return (
    <ScreenLayout title="Direct coaches" onBack={navigation.goBack}>
      <TimetableGate skeleton={<DirectCoachesSkeleton />}>
        <DirectCoachSearch
          fromStopId={fromStopId}
          toStopId={toStopId}
          onChooseStop={field =>
            navigation.navigate('ChooseStop', { field, fromStopId, toStopId })
          }
          onChangeStops={({ from, to }) =>
            navigation.setParams({ fromStopId: from.id, toStopId: to.id })
          }
          onRidePress={openService}
        />
      </TimetableGate>
    </ScreenLayout>
  );
}
