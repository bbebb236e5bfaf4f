import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { BoardEntry } from '../../domain/departures/boardEntry';
import { listStopDirections } from '../../domain/departures/stopDirections';
import type { RouteDirection } from '../../domain/routes/routeDirection';
import type { Stop } from '../../domain/timetable/model';
import type { CallKind } from '../../domain/timetable/stopCalls';
import { useTimetable } from '../../hooks/useTimetable';
import { useRefreshTimetable } from '../../hooks/useTimetableRefresh';
import { showNotice } from '../ui/showNotice';

/** Returns a stable handler that opens a departure's or an arrival's Service page. */
export function useOpenBoardEntry() {
  const navigation = useNavigation();
  const refreshTimetable = useRefreshTimetable();
  return useCallback(
    ({ tripId, call }: BoardEntry, kind: CallKind) => {
      if (!call) {
        showNotice({
          title: "This coach isn't in your timetable yet",
          description: 'Checking for a newer timetable. Try again in a moment.',
        });
        refreshTimetable();
        return;
      }
      navigation.navigate('Service', {
        tripId,
        serviceDate: call.serviceDate,
        [kind === 'arrival' ? 'toSequence' : 'fromSequence']: call.sequence,
      });
    },
    [navigation, refreshTimetable],
  );
}

/** "View timetable" opens the stop's only direction, or sets `choices` for the chooser. */
export function useTimetableChooser(stop: Stop) {
  const navigation = useNavigation();
  const timetable = useTimetable();
  const [choices, setChoices] = useState<RouteDirection[] | null>(null);
  const closeChooser = useCallback(() => setChoices(null), []);

  function openTimetable({ route, direction }: RouteDirection) {
    closeChooser();
    navigation.navigate('Timetable', {
      routeId: route.id,
      directionId: direction.id,
    });
  }

  function viewTimetable() {
    const directions = listStopDirections(timetable, stop);
    const [firstDirection] = directions;
    if (firstDirection && directions.length === 1) {
      openTimetable(firstDirection);
    } else {
      setChoices(directions);
    }
  }

  return { choices, viewTimetable, openTimetable, closeChooser };
}
