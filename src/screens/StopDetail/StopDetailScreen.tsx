import { FavoriteStarButton } from '../../components/Favorites/FavoriteStarButton';
import { StopBoard } from '../../components/StopDetail/StopBoard';
import { StopDetailSkeleton } from '../../components/StopDetail/StopDetailSkeleton';
import { TimetableGate } from '../../components/Timetable/TimetableGate';
import { NotFoundState } from '../../components/ui/NotFoundState';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { useOptionalTimetable } from '../../hooks/useTimetable';
import type { RootScreenProps } from '../screenParams';

export function StopDetailScreen({
  navigation,
  route,
}: RootScreenProps<'StopDetail'>) {
  const stop = useOptionalTimetable()?.findStop(route.params.stopId);
  return (
    <ScreenLayout
      title="Stop"
      onBack={() => navigation.goBack()}
      action={stop && <FavoriteStarButton stop={stop} />}
    >
      <TimetableGate skeleton={<StopDetailSkeleton />}>
        {stop ? (
          <StopBoard key={stop.id} stop={stop} />
        ) : (
          <NotFoundState subject="Stop" />
        )}
      </TimetableGate>
    </ScreenLayout>
  );
}
