import { StyleSheet } from 'react-native';
import type { FavoriteItem } from '../../domain/favorites/favoriteItems';
import { MAX_FAVORITE_COUNT } from '../../domain/favorites/favorites';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { SectionLabel } from '../ui/SectionLabel';
import { ThemedText } from '../ui/ThemedText';
import { FavoritesBanner } from './FavoritesBanner';

interface Props {
  items: FavoriteItem[];
}

export function FavoritesHeader({ items }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <FavoritesBanner items={items} />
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
    label: { marginBottom: space.sm },
  });
