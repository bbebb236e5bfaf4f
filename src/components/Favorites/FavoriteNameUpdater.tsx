import { useEffect } from 'react';
import { usePersistentValue } from '../../contexts/PersistentValuesContext';
import { updateFavoriteNames } from '../../domain/favorites/favorites';
import { useOptionalTimetable } from '../../hooks/useTimetable';
import { favoritesDefinition } from '../../persistence/favoritesDefinition';

/** Stores each favorite's current name, so that it is known once the stop is removed. */
export function FavoriteNameUpdater() {
  const timetable = useOptionalTimetable();
  const favorites = usePersistentValue(favoritesDefinition);
  useEffect(() => {
    if (timetable) {
      favorites.setValue(
        updateFavoriteNames(favorites.getValue(), timetable.findStop),
      );
    }
  }, [favorites, timetable]);
  return null;
}
