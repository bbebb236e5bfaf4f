import { useState } from 'react';
import { FavoriteStarButton } from '../../components/Favorites/FavoriteStarButton';
import { StopBoard } from '../../components/StopDetail/StopBoard';
import { StopDetailSkeleton } from '../../components/skeletons/StopDetailSkeleton';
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
  // The header takes over the name once the list has scrolled it out of view.
  const [scrolledStopId, setScrolledStopId] = useState<string | null>(null);
  return (
    <ScreenLayout
      title={stop && stop.id === scrolledStopId ? stop.name : 'Stop'}
      onBack={() => navigation.goBack()}
      action={stop && <FavoriteStarButton stop={stop} />}
    >
      <TimetableGate skeleton={<StopDetailSkeleton />}>
        {stop ? (
          <StopBoard
            key={stop.id}
            stop={stop}
            onNameHiddenChange={isNameHidden =>
              setScrolledStopId(isNameHidden ? stop.id : null)
            }
          />
        ) : (
          <NotFoundState subject="Stop" />
        )}
      </TimetableGate>
    </ScreenLayout>
  );
}
