import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  getUserCoordinates,
  type UserLocation,
} from '../../domain/location/userLocation';
import { splitQueryWords } from '../../domain/search/searchKey';
import {
  isStopItem,
  listStopItems,
  type StopListItem,
} from '../../domain/stops/stopList';
import type { Stop } from '../../domain/timetable/model';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { KeyboardSpacer } from '../ui/KeyboardSpacer';
import { SectionLabel } from '../ui/SectionLabel';
import { StopRow } from './StopRow';

interface Props {
  /** In A–Z order. */
  stops: Stop[];
  query: string;
  /** Keep its identity, or every row re-renders. */
  onStopPress(stop: Stop): void;
  /** Adds distances once the position is known. */
  location?: UserLocation;
  /** Lists the 50 closest matches; without a position the list stays A–Z. */
  isNearestFirst?: boolean;
  hasFavoriteStars?: boolean;
  header?: ReactElement | null;
  emptyState?: ReactElement;
}

/** The stops that match `query`, with the matches marked. */
export function StopList({
  stops,
  query,
  onStopPress,
  location,
  isNearestFirst = false,
  hasFavoriteStars,
  header,
  emptyState,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const listRef = useRef<FlashListRef<StopListItem>>(null);
  const nearestTo =
    isNearestFirst && location ? getUserCoordinates(location) : null;
  const isSortedByDistance = nearestTo !== null;
  const queryWords = useMemo(() => splitQueryWords(query), [query]);
  const items = useMemo(
    () => listStopItems(stops, query, nearestTo),
    [stops, query, nearestTo],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, isNearestFirst, isSortedByDistance]);

  const renderItem = ({ item }: { item: StopListItem }) =>
    isStopItem(item) ? (
      <StopRow
        stop={item}
        onPress={onStopPress}
        queryWords={queryWords}
        location={location}
        hasFavoriteStar={hasFavoriteStars}
      />
    ) : (
      <SectionLabel title={item} style={styles.letter} />
    );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={KeyboardSpacer}
    />
  );
}

function getItemKey(item: StopListItem, index: number): string {
  return isStopItem(item) ? `stop/${item.id}` : `letter/${index}`;
}

function getItemType(item: StopListItem): string {
  return isStopItem(item) ? 'stop' : 'letter';
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    letter: { paddingTop: space.gutter, paddingHorizontal: space.gutter },
  });
