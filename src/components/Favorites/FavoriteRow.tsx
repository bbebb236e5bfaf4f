import { memo, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { FavoriteItem } from '../../domain/favorites/favoriteItems';
import { UNSERVED_STOP_TEXT } from '../../domain/stops/formatSpokenStop';
import { useFirstLoadError } from '../../hooks/useFirstLoadError';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { InlineAction } from '../ui/InlineAction';
import { showNotice } from '../ui/showNotice';
import { ThemedIcon } from '../ui/ThemedIcon';
import { FavoriteSummary, type SummaryHandlers } from './FavoriteSummary';
import { LiveFavoriteSummary } from './LiveFavoriteSummary';
import { SwipeToRemove } from './SwipeToRemove';
import { useFavoriteActions } from './useFavoriteActions';

interface Props {
  item: FavoriteItem;
  index: number;
  isDragged: boolean;
  onDragStart(): void;
  onStopPress(stopId: string): void;
}

const STATUS_TEXTS = {
  unserved: UNSERVED_STOP_TEXT,
  removed: 'Stop no longer served',
  noTimetable: 'Times appear once the timetable is downloaded',
};

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'remove', label: 'Remove' },
];

function explainRemovedStop() {
  showNotice({
    title: 'This stop has left the timetable',
    description: 'Keep it, and its times return if the stop does.',
  });
}

export const FavoriteRow = memo(function FavoriteRow({
  item,
  index,
  isDragged,
  onDragStart,
  onStopPress,
}: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const { moveStop, removeStop } = useFavoriteActions();
  const { stopId, name, details, status } = item;
  const isRemoved = status === 'removed';
  const hasFirstLoadFailed = useFirstLoadError() !== null;
  const isLoading = status === 'noTimetable' && !hasFirstLoadFailed;

  const handlers = useMemo<SummaryHandlers>(
    () => ({
      onPress: isRemoved ? explainRemovedStop : () => onStopPress(stopId),
      onLongPress: onDragStart,
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction({ nativeEvent: { actionName } }) {
        if (actionName === 'remove') {
          removeStop(stopId);
        } else {
          moveStop(stopId, actionName === 'moveUp' ? index - 1 : index + 1);
        }
      },
    }),
    [index, isRemoved, moveStop, onDragStart, onStopPress, removeStop, stopId],
  );

  return (
    <SwipeToRemove isEnabled={!isDragged} onRemove={() => removeStop(stopId)}>
      <View
        style={[
          cardStyles.outlined,
          styles.card,
          isRemoved && styles.removed,
          isDragged && styles.dragged,
        ]}
      >
        {item.status === 'served' ? (
          <LiveFavoriteSummary
            stop={item.stop}
            details={details}
            handlers={handlers}
          />
        ) : (
          <FavoriteSummary
            name={name}
            details={details}
            content={isLoading ? null : STATUS_TEXTS[item.status]}
            handlers={handlers}
          />
        )}
        {isRemoved ? (
          <FontScaleLimit>
            <InlineAction
              label="Remove"
              color="errorText"
              onPress={() => removeStop(stopId)}
            />
          </FontScaleLimit>
        ) : (
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="drag-handle"
            onPressIn={onDragStart}
            style={styles.handle}
          >
            <ThemedIcon name="drag-vertical" color="textMuted" />
          </Pressable>
        )}
      </View>
    </SwipeToRemove>
  );
});

const createStyles = ({ colors, touchTarget }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
    removed: { backgroundColor: colors.surfaceMuted },
    dragged: { borderColor: colors.primary, backgroundColor: colors.highlight },
    handle: {
      width: touchTarget,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
