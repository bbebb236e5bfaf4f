import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { FavoriteItem } from '../../domain/favorites/favoriteItems';
import { MAX_FAVORITE_COUNT } from '../../domain/favorites/favorites';
import { getItem } from '../../domain/getItem';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { TimeZoneNote } from '../ui/TimeZoneNote';
import { FavoriteEditRow } from './FavoriteEditRow';
import { FavoriteRow } from './FavoriteRow';
import { FavoritesRefreshControl } from './FavoritesRefreshControl';
import { useFavoriteActions } from './useFavoriteActions';

interface Props {
  items: FavoriteItem[];
  isEditing: boolean;
  header: ReactElement;
  emptyState: ReactElement;
  onStopPress(stopId: string): void;
}

/** The vertical distance after which a pan is a drag, so that swipes reach the row. */
const DRAG_ACTIVATION_DISTANCE = 20;

/** On Android a refresh control blocks this list's scrolling, a known bug in the library. */
const CAN_PULL_TO_REFRESH = Platform.OS === 'ios';

/** In screen heights. A drag needs every row mounted, or auto-scrolling unmounts the dragged row. */
const WINDOW_SIZES = { idle: 3, dragging: 2 * MAX_FAVORITE_COUNT + 1 };

export function FavoriteList({
  items,
  isEditing,
  header,
  emptyState,
  onStopPress,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const { triggerHaptic } = usePlatformAdapters();
  const { moveStop } = useFavoriteActions();
  const [isDragging, setIsDragging] = useState(false);

  function handleDragBegin() {
    setIsDragging(true);
    triggerHaptic('impact');
  }

  function handleDragEnd({ from, to }: DragEndParams<FavoriteItem>) {
    setIsDragging(false);
    // After a drop at the same index, the library repeats this event on every tap with an outdated `from`.
    if (from !== to) {
      moveStop(getItem(items, from).stopId, to);
    }
  }

  function renderItem({
    item,
    drag,
    isActive,
  }: RenderItemParams<FavoriteItem>) {
    const index = items.indexOf(item);
    return (
      <View style={styles.row}>
        {isEditing ? (
          <FavoriteEditRow
            item={item}
            index={index}
            isLast={index === items.length - 1}
          />
        ) : (
          <FavoriteRow
            item={item}
            index={index}
            isDragged={isActive}
            onDragStart={drag}
            onStopPress={onStopPress}
          />
        )}
      </View>
    );
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={item => item.stopId}
      renderItem={renderItem}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={handleDragBegin}
      onDragEnd={handleDragEnd}
      refreshControl={
        CAN_PULL_TO_REFRESH ? (
          <FavoritesRefreshControl items={items} />
        ) : undefined
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<TimeZoneNote />}
      windowSize={isDragging ? WINDOW_SIZES.dragging : WINDOW_SIZES.idle}
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    content: {
      paddingTop: space.xs,
      paddingHorizontal: space.gutter,
      paddingBottom: space.gutter,
    },
    row: { paddingBottom: 10 },
  });
