import type { Instant } from '../time/calendar';
import type { Stop } from '../timetable/model';

export const MAX_FAVORITE_COUNT = 30;

/** A favorite's position is its index in the list. */
export interface Favorite {
  stopId: string;
  /** The stop's last known name, for when the timetable lacks the stop. */
  name: string;
  addedAt: Instant;
}

export function hasFavorite(favorites: Favorite[], stopId: string): boolean {
  return favorites.some(favorite => favorite.stopId === stopId);
}

/** Returns the list with `favorite` at `index`, or null when the list is full. */
export function insertFavorite(
  favorites: Favorite[],
  favorite: Favorite,
  index = favorites.length,
): Favorite[] | null {
  if (hasFavorite(favorites, favorite.stopId)) {
    return favorites;
  }
  if (favorites.length >= MAX_FAVORITE_COUNT) {
    return null;
  }
  return [...favorites.slice(0, index), favorite, ...favorites.slice(index)];
}

export function removeFavorite(
  favorites: Favorite[],
  stopId: string,
): Favorite[] {
  return favorites.filter(favorite => favorite.stopId !== stopId);
}

export function moveFavorite(
  favorites: Favorite[],
  stopId: string,
  toIndex: number,
): Favorite[] {
  const movedFavorites = favorites.filter(
    favorite => favorite.stopId === stopId,
  );
  const result = removeFavorite(favorites, stopId);
  result.splice(Math.max(0, toIndex), 0, ...movedFavorites);
  return result;
}

/** Updates the name of each favorite whose stop still exists. */
export function updateFavoriteNames(
  favorites: Favorite[],
  findStop: (stopId: string) => Stop | undefined,
): Favorite[] {
  return favorites.map(favorite => ({
    ...favorite,
    name: findStop(favorite.stopId)?.name ?? favorite.name,
  }));
}
