import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StopListSkeleton } from '../../components/skeletons/StopListSkeleton';
import { StopSearchResults } from '../../components/Stops/StopSearchResults';
import { TimetableGate } from '../../components/Timetable/TimetableGate';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useFirstLoadError } from '../../hooks/useFirstLoadError';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useStopOrder } from '../../hooks/useStopOrder';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';

const ORDER_SEGMENTS = [
  { value: 'alphabetical', label: 'A–Z' },
  { value: 'nearest', label: 'Nearest' },
] as const;

export function StopsScreen() {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const hasFirstLoadFailed = useFirstLoadError() !== null;
  const [query, setQuery] = useState('');
  const { order, selectOrder } = useStopOrder();
  return (
    <ScreenLayout title="Stops">
      {!hasFirstLoadFailed && (
        <View style={styles.controls}>
          <SearchField
            label={isLargeText ? 'Search stops' : 'Search stop name or code'}
            value={query}
            onChangeText={setQuery}
          />
          <SegmentedControl
            segments={ORDER_SEGMENTS}
            selectedValue={order}
            onSelect={selectOrder}
          />
        </View>
      )}
      <TimetableGate skeleton={<StopListSkeleton />}>
        <StopSearchResults
          query={query}
          isNearestFirst={order === 'nearest'}
          onClearQuery={() => setQuery('')}
        />
      </TimetableGate>
    </ScreenLayout>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    controls: {
      gap: space.md,
      paddingVertical: space.xs,
      paddingHorizontal: space.gutter,
    },
  });
