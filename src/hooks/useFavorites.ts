import { usePersistentValue } from '../contexts/PersistentValuesContext';
import { hasFavorite, type Favorite } from '../domain/favorites/favorites';
import { favoritesDefinition } from '../persistence/favoritesDefinition';
import { useObservedSelector, useObservedValue } from './useObservedValue';

export function useFavorites(): Favorite[] {
  return useObservedValue(usePersistentValue(favoritesDefinition));
}

/** Re-renders the caller only when this stop's state changes. */
export function useIsFavorite(stopId: string): boolean {
  return useObservedSelector(
    usePersistentValue(favoritesDefinition),
    favorites => hasFavorite(favorites, stopId),
  );
}
