import { NetworkMap } from '../../components/Map/NetworkMap';
import { MapSkeleton } from '../../components/skeletons/MapSkeleton';
import { TimetableGate } from '../../components/Timetable/TimetableGate';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { useOptionalTimetable } from '../../hooks/useTimetable';

export function MapScreen() {
  const hasTimetable = useOptionalTimetable() !== null;
  const content = (
    <TimetableGate skeleton={<MapSkeleton />}>
      <NetworkMap />
    </TimetableGate>
  );
  // The map runs under the status bar; the loading and error states must not.
  return hasTimetable ? (
    content
  ) : (
    <ScreenLayout title="Map">{content}</ScreenLayout>
  );
}
