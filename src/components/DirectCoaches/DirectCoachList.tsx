import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ride } from '../../domain/directCoaches/directCoachResult';
import type { StopPair } from '../../domain/directCoaches/reachableStops';
import type { IsoDate } from '../../domain/time/calendar';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useDirectCoachDay } from '../../hooks/useDirectCoachDay';
import { useToday } from '../../hooks/useToday';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { DayPicker } from '../Days/DayPicker';
import { LiveStatusBanner } from '../Live/LiveStatusBanner';
import { DepartedCoachesToggle } from './DepartedCoachesToggle';
import { DirectCoachCard } from './DirectCoachCard';
import { DirectCoachGapState } from './DirectCoachGapState';

interface Props {
  stops: StopPair;
  /** Scrolls with the results. */
  stopPairCard: ReactNode;
  /** Keep its identity, or every card re-renders. */
  onRidePress(ride: Ride): void;
  onChooseDestination(): void;
}

export function DirectCoachList({
  stops,
  stopPairCard,
  onRidePress,
  onChooseDestination,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useBottomPadding();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const [showsDeparted, setShowsDeparted] = useState(false);
  const date = selectedDate ?? today;
  const { day, banner, refresh } = useDirectCoachDay(stops, date);
  const { departed, remaining, gap } = day;

  const header = (
    <>
      <View style={styles.controls}>
        {stopPairCard}
        {gap?.kind !== 'unreachable' && (
          <DayPicker selectedDate={date} onSelect={setSelectedDate} />
        )}
        <LiveStatusBanner banner={banner} onRetry={refresh} />
      </View>
      {departed.length > 0 ? (
        <DepartedCoachesToggle
          coachCount={departed.length}
          isExpanded={showsDeparted}
          onPress={() => setShowsDeparted(!showsDeparted)}
        />
      ) : (
        <View style={styles.spacer} />
      )}
    </>
  );

  return (
    <FlashList
      data={showsDeparted ? [...departed, ...remaining] : remaining}
      keyExtractor={result => result.key}
      renderItem={({ item }) => (
        <DirectCoachCard result={item} date={date} onPress={onRidePress} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        gap && (
          <DirectCoachGapState
            gap={gap}
            onSelectDate={setSelectedDate}
            onChooseDestination={onChooseDestination}
          />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    controls: {
      gap: space.sm,
      paddingHorizontal: space.gutter,
      paddingTop: space.xs,
    },
    spacer: { height: space.md },
  });
