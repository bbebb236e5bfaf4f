import { useCallback, useMemo, useState } from 'react';
import { FavoriteList } from '../../components/Favorites/FavoriteList';
import { FavoritesHeader } from '../../components/Favorites/FavoritesHeader';
import {
  EmptyState,
  type EmptyStateProps,
} from '../../components/ui/EmptyState';
import { FullScreenState } from '../../components/ui/FullScreenState';
import { HeaderTextButton } from '../../components/ui/HeaderTextButton';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { listFavoriteItems } from '../../domain/favorites/favoriteItems';
import { useFavorites } from '../../hooks/useFavorites';
import { useSavedTripCount } from '../../hooks/useSavedTrips';
import {
  LoadedTimetableContext,
  useOptionalTimetable,
} from '../../hooks/useTimetable';
import type { TabScreenProps } from '../screenParams';

/** Has no `TimetableGate`, since favorites also work without a timetable. */
export function FavoritesScreen({ navigation }: TabScreenProps<'Favorites'>) {
  const timetable = useOptionalTimetable();
  const favorites = useFavorites();
  const items = useMemo(
    () => listFavoriteItems(favorites, timetable),
    [favorites, timetable],
  );
  const savedTripCount = useSavedTripCount();
  const hasContent = items.length > 0 || savedTripCount > 0;
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && !hasContent) {
    setIsEditing(false);
  }
  const openStop = useCallback(
    (stopId: string) => navigation.navigate('StopDetail', { stopId }),
    [navigation],
  );
  const emptyState: EmptyStateProps = {
    icon: 'star-outline',
    title: 'Star a stop to keep it here',
    description:
      'Your stops and their next coach, one tap away. They work offline too.',
    action: {
      label: 'Find a stop',
      onPress: () => navigation.navigate('Stops'),
    },
  };

  return (
    <ScreenLayout
      title="Favorites"
      action={
        hasContent && (
          <HeaderTextButton
            label={isEditing ? 'Done' : 'Edit'}
            onPress={() => setIsEditing(!isEditing)}
          />
        )
      }
    >
      {hasContent ? (
        <LoadedTimetableContext value={timetable}>
          <FavoriteList
            items={items}
            isEditing={isEditing}
            header={<FavoritesHeader items={items} isEditing={isEditing} />}
            emptyState={<EmptyState {...emptyState} />}
            onStopPress={openStop}
          />
        </LoadedTimetableContext>
      ) : (
        <FullScreenState {...emptyState} />
      )}
    </ScreenLayout>
  );
}
