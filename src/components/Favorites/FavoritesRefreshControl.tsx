import { RefreshControl } from 'react-native';
import type { FavoriteItem } from '../../domain/favorites/favoriteItems';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import { useTheme } from '../../theme/ThemeContext';
import { useFavoritesLiveState } from './useFavoritesLiveState';

interface Props {
  items: FavoriteItem[];
}

/** A separate component, so that a poll does not re-render the list. */
export function FavoritesRefreshControl({ items }: Props) {
  const { colors } = useTheme();
  const refreshProps = useManualRefresh(useFavoritesLiveState(items).refresh);
  return <RefreshControl {...refreshProps} tintColor={colors.textMuted} />;
}
