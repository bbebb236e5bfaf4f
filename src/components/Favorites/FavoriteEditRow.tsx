import { StyleSheet, View } from 'react-native';
import type { FavoriteItem } from '../../domain/favorites/favoriteItems';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { IconButton } from '../ui/IconButton';
import { FavoriteName } from './FavoriteName';
import { useFavoriteActions } from './useFavoriteActions';

interface Props {
  item: FavoriteItem;
  index: number;
  isLast: boolean;
}

/** A favorite in Edit mode, with buttons in place of the gestures. */
export function FavoriteEditRow({ item, index, isLast }: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { moveStop, removeStop } = useFavoriteActions();
  const { stopId, name, details } = item;
  return (
    <View
      style={[cardStyles.outlined, styles.card, isLargeText && styles.stacked]}
    >
      <View style={styles.text}>
        <FavoriteName name={name} details={details} />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="arrow-up"
          label={`Move ${name} up`}
          isDisabled={index === 0}
          onPress={() => moveStop(stopId, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${name} down`}
          isDisabled={isLast}
          onPress={() => moveStop(stopId, index + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          color="errorText"
          label={`Remove ${name}`}
          onPress={() => removeStop(stopId)}
        />
      </View>
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: space.md,
      paddingRight: space.xxs,
    },
    stacked: { flexDirection: 'column', alignItems: 'stretch' },
    text: { flexGrow: 1, flexShrink: 1 },
    buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
  });
