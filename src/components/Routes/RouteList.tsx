import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  filterRoutes,
  MAX_UNFILTERED_ROUTE_COUNT,
} from '../../domain/routes/routeSearch';
import { formatCount } from '../../domain/text/formatCount';
import type { Route } from '../../domain/timetable/model';
import { useTimetable } from '../../hooks/useTimetable';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { CardRow } from '../ui/CardRow';
import { EmptyState } from '../ui/EmptyState';
import { KeyboardSpacer } from '../ui/KeyboardSpacer';
import { SearchField } from '../ui/SearchField';
import { SectionLabel } from '../ui/SectionLabel';
import { RouteRow } from './RouteRow';

interface Props {
  onRoutePress(route: Route): void;
  onDirectCoachesPress(): void;
}

export function RouteList({ onRoutePress, onDirectCoachesPress }: Props) {
  const styles = useThemedStyles(createStyles);
  const { routes } = useTimetable();
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<Route>>(null);
  const matches = filterRoutes(routes, query);
  const isFiltered = query.trim() !== '';

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  const header = (
    <View style={styles.header}>
      {!isFiltered && (
        <CardRow
          variant="filled"
          title="Find a direct coach"
          subtitle="Choose where you start and finish"
          icon="swap-horizontal"
          onPress={onDirectCoachesPress}
        />
      )}
      {matches.length > 0 && (
        <SectionLabel
          title={
            isFiltered ? formatCount(matches.length, 'route') : 'All routes'
          }
        />
      )}
    </View>
  );

  return (
    <>
      {(routes.length > MAX_UNFILTERED_ROUTE_COUNT || query !== '') && (
        <View style={styles.search}>
          <SearchField
            label="Search routes"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={route => route.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <RouteRow route={item} onPress={onRoutePress} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No routes found"
            description="Check the spelling, or try a place at either end of the route."
            action={{ label: 'Show all routes', onPress: () => setQuery('') }}
          />
        }
        ListFooterComponent={KeyboardSpacer}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    search: {
      paddingHorizontal: space.gutter,
      paddingTop: space.xs,
      paddingBottom: space.sm,
    },
    header: {
      gap: space.gutter,
      paddingHorizontal: space.gutter,
      paddingTop: space.xs,
      paddingBottom: space.sm,
    },
    row: { paddingHorizontal: space.gutter, paddingBottom: 10 },
  });
