import { useMemo } from 'react';
import { usePersistentValue } from '../../contexts/PersistentValuesContext';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import {
  insertFavorite,
  MAX_FAVORITE_COUNT,
  moveFavorite,
  removeFavorite,
  type Favorite,
} from '../../domain/favorites/favorites';
import type { Stop } from '../../domain/timetable/model';
import { favoritesDefinition } from '../../persistence/favoritesDefinition';
import { reportWriteResult, showNotice } from '../ui/showNotice';

/** Returns the changes that a user can make to favorites, each with its feedback. */
export function useFavoriteActions() {
  const { clock, triggerHaptic } = usePlatformAdapters();
  const { getValue, setValue } = usePersistentValue(favoritesDefinition);

  return useMemo(() => {
    function saveFavorite(favorite: Favorite, index?: number) {
      const favorites = insertFavorite(getValue(), favorite, index);
      if (!favorites) {
        triggerHaptic('warning');
        showNotice({
          title: 'Favorites limit reached',
          description: `You can keep ${MAX_FAVORITE_COUNT} stops. Remove one to add another.`,
        });
      } else if (reportWriteResult(setValue(favorites))) {
        triggerHaptic('selection');
      }
    }

    return {
      addStop({ id, name }: Stop) {
        saveFavorite({ stopId: id, name, addedAt: clock.getNow() });
      },
      removeStop(stopId: string) {
        const favorites = getValue();
        const index = favorites.findIndex(item => item.stopId === stopId);
        const favorite = favorites[index];
        if (
          favorite &&
          reportWriteResult(setValue(removeFavorite(favorites, stopId)))
        ) {
          triggerHaptic('selection');
          showNotice({
            title: 'Removed from Favorites',
            action: {
              label: 'Undo',
              onPress: () => saveFavorite(favorite, index),
            },
          });
        }
      },
      moveStop(stopId: string, toIndex: number) {
        reportWriteResult(setValue(moveFavorite(getValue(), stopId, toIndex)));
      },
    };
  }, [clock, getValue, setValue, triggerHaptic]);
}
