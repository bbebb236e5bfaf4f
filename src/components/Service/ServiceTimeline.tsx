import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { TimelineItem } from '../../domain/service/timeline';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from '../ui/ThemedText';
import { TimelineDateRow } from './TimelineDateRow';
import { TimelineStopRow } from './TimelineStopRow';
import { TimelineVehicleRow } from './TimelineVehicleRow';

interface Props {
  items: TimelineItem[];
  openingIndex: number;
  routeId: string;
  /** True while the first live request runs. */
  isLoading: boolean;
  /** Follows the last stop. */
  hint: string;
  onStopPress(stopIndex: number): void;
}

/** Leaves a little of the list above the opening row, for context. */
const OPENING_VIEW_POSITION = 0.3;

export function ServiceTimeline({
  items,
  openingIndex,
  routeId,
  isLoading,
  hint,
  onStopPress,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const isScrollPending = useRef(true);

  // Scrolls once the first request has settled, unless the user has scrolled by then.
  useEffect(() => {
    if (isLaidOut && isScrollPending.current) {
      isScrollPending.current = isLoading;
      listRef.current?.scrollToIndex({
        index: openingIndex,
        viewPosition: OPENING_VIEW_POSITION,
        animated: false,
      });
    }
  }, [isLaidOut, isLoading, openingIndex]);

  function renderItem({ item }: { item: TimelineItem }) {
    switch (item.kind) {
      case 'stop':
        return (
          <TimelineStopRow
            item={item}
            routeId={routeId}
            onPress={onStopPress}
          />
        );
      case 'vehicle':
        return <TimelineVehicleRow item={item} routeId={routeId} />;
      case 'date':
        return <TimelineDateRow item={item} routeId={routeId} />;
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      // It would follow the vehicle's row when that moves, and so scroll on a poll.
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setIsLaidOut(true)}
      onScrollBeginDrag={() => (isScrollPending.current = false)}
      contentContainerStyle={{ paddingBottom }}
      ListFooterComponent={
        <ThemedText variant="metadata" color="textMuted" style={styles.hint}>
          {hint}
        </ThemedText>
      }
    />
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    hint: {
      paddingTop: space.md,
      paddingHorizontal: space.gutter,
      textAlign: 'center',
    },
  });
