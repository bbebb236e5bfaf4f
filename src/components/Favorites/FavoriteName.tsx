import { View } from 'react-native';
import type { FavoriteItem } from '../../domain/favorites/favoriteItems';
import { ThemedText } from '../ui/ThemedText';

type Props = Pick<FavoriteItem, 'name' | 'details'>;

export function FavoriteName({ name, details }: Props) {
  return (
    <View>
      <ThemedText variant="rowTitle">{name}</ThemedText>
      {details !== '' && (
        <ThemedText variant="metadata" color="textMuted">
          {details}
        </ThemedText>
      )}
    </View>
  );
}
