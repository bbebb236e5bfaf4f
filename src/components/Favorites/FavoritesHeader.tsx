import { StyleSheet } from 'react-native';
import type { FavoriteItem } from '../../domain/favorites/favoriteItems';
import { MAX_FAVORITE_COUNT } from '../../domain/favorites/favorites';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { LiveStatusBanner } from '../Live/LiveStatusBanner';
import { SavedTripsSection } from '../SavedTrips/SavedTripsSection';
import { SectionLabel } from '../ui/SectionLabel';
import { ThemedText } from '../ui/ThemedText';
import { useFavoritesLiveState } from './useFavoritesLiveState';

interface Props {
  items: FavoriteItem[];
  isEditing: boolean;
}

export function FavoritesHeader({ items, isEditing }: Props) {
  const styles = useThemedStyles(createStyles);
  const { banner, refresh } = useFavoritesLiveState(items);
  return (
    <>
      <LiveStatusBanner
        banner={banner}
        onRetry={refresh}
        style={styles.banner}
      />
      <SavedTripsSection isEditing={isEditing} style={styles.trips} />
      <SectionLabel
        title="Stops"
        trailing={
          <ThemedText
            variant="metadata"
            color="textMuted"
          >{`${items.length} of ${MAX_FAVORITE_COUNT}`}</ThemedText>
        }
        style={styles.label}
      />
    </>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    banner: { marginBottom: space.md },
    trips: { marginBottom: space.gutter },
    label: { marginBottom: space.sm },
  });
