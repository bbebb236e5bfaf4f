import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { isStopServed } from '../../domain/stops/nearestStops';
import type { Stop } from '../../domain/timetable/model';
import type { CallKind } from '../../domain/timetable/stopCalls';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import type { Theme } from '../../theme/theme';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { BoardEntryRow } from '../Departures/BoardEntryRow';
import { BoardEmptyState } from './BoardEmptyState';
import type { BoardItem } from './boardItems';
import { BoardSectionLabel } from './BoardSectionLabel';
import { EarlierCoachesToggle } from './EarlierCoachesToggle';
import { StopBoardHeader } from './StopBoardHeader';
import { StopShortcuts } from './StopShortcuts';
import { TimetableChooserSheet } from './TimetableChooserSheet';
import { useStopBoard } from './useStopBoard';
import { useOpenBoardEntry, useTimetableChooser } from './useStopNavigation';

interface Props {
  stop: Stop;
  onNameHiddenChange(isNameHidden: boolean): void;
}

/** The scroll offset at which the first line of the stop's name has left the list. */
const NAME_HIDDEN_OFFSET = 30;

/** The whole page is one virtualized list, since a busy stop has hundreds of rows. */
export function StopBoard({ stop, onNameHiddenChange }: Props) {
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
        onScroll={({ nativeEvent }) =>
          onNameHiddenChange(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
        }
        refreshControl={
          <RefreshControl {...manualRefresh} tintColor={colors.textMuted} />
        }
        ListHeaderComponent={
          <StopBoardHeader
            stop={stop}
            kind={kind}
            banner={banner}
            onSelectKind={setSelectedKind}
            onRetry={refresh}
          />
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
  });
