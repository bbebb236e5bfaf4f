import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { isStopServed } from '../../domain/stops/nearestStops';
import type { Stop } from '../../domain/timetable/model';
import type { CallKind } from '../../domain/timetable/stopCalls';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import type { Theme } from '../../theme/theme';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { BoardEntryRow } from '../Departures/BoardEntryRow';
import { LiveStatusBanner } from '../Live/LiveStatusBanner';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TimeZoneNote } from '../ui/TimeZoneNote';
import { BoardEmptyState } from './BoardEmptyState';
import type { BoardItem } from './boardItems';
import { BoardSectionLabel } from './BoardSectionLabel';
import { EarlierCoachesToggle } from './EarlierCoachesToggle';
import { StopShortcuts } from './StopShortcuts';
import { StopSummary } from './StopSummary';
import { TimetableChooserSheet } from './TimetableChooserSheet';
import { useStopBoard } from './useStopBoard';
import { useOpenBoardEntry, useTimetableChooser } from './useStopNavigation';

interface Props {
  stop: Stop;
}

const SEGMENTS = [
  { value: 'departure', label: 'Departures' },
  { value: 'arrival', label: 'Arrivals' },
] as const;

/** The whole page is one virtualized list, since a busy stop has hundreds of rows. */
export function StopBoard({ stop }: Props) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useBottomPadding();
  const [selectedKind, setSelectedKind] = useState<CallKind>('departure');
  const [isEarlierExpanded, setIsEarlierExpanded] = useState(false);
  const isServed = isStopServed(stop);
  const kind = isServed ? selectedKind : 'departure';
  const { items, observedAt, isLoading, banner, refresh } = useStopBoard(
    stop,
    kind,
    isEarlierExpanded,
  );
  const manualRefresh = useManualRefresh(refresh);
  const openEntry = useOpenBoardEntry();
  const chooser = useTimetableChooser(stop);
  const hasEmptyState = items.some(item => item.type === 'empty');

  function renderItem({ item }: { item: BoardItem }) {
    switch (item.type) {
      case 'entry':
        return (
          <BoardEntryRow
            entry={item.entry}
            kind={item.kind}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onPress={openEntry}
          />
        );
      case 'label':
        return (
          <BoardSectionLabel
            title={item.title}
            {...(item.showsUpdateTime && { observedAt, isLoading })}
          />
        );
      case 'empty':
        return (
          <BoardEmptyState
            reason={item.reason}
            stop={stop}
            onViewTimetable={chooser.viewTimetable}
          />
        );
      case 'earlierToggle':
        return (
          <EarlierCoachesToggle
            isExpanded={isEarlierExpanded}
            onPress={() => setIsEarlierExpanded(!isEarlierExpanded)}
          />
        );
    }
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.content, paddingBottom }}
        refreshControl={
          <RefreshControl {...manualRefresh} tintColor={colors.textMuted} />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <StopSummary stop={stop} />
            {isServed && (
              <>
                <SegmentedControl<CallKind>
                  segments={SEGMENTS}
                  selectedValue={kind}
                  onSelect={setSelectedKind}
                />
                <LiveStatusBanner banner={banner} onRetry={refresh} />
                <TimeZoneNote />
              </>
            )}
          </View>
        }
        ListFooterComponent={
          isServed ? (
            <StopShortcuts
              stop={stop}
              onViewTimetable={
                hasEmptyState ? undefined : chooser.viewTimetable
              }
            />
          ) : null
        }
      />
      {chooser.choices && (
        <TimetableChooserSheet
          choices={chooser.choices}
          onChoose={chooser.openTimetable}
          onClose={chooser.closeChooser}
        />
      )}
    </>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    content: { paddingHorizontal: space.gutter },
    header: { gap: space.md },
  });
