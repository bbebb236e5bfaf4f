import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  applyStopChoice,
  listReachableStops,
  type StopPair,
  type StopPairIds,
} from '../../domain/directCoaches/reachableStops';
import { isStopServed } from '../../domain/stops/nearestStops';
import type { Stop } from '../../domain/timetable/model';
import { useTimetable } from '../../hooks/useTimetable';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { StopList } from '../Stops/StopList';
import { EmptyState } from '../ui/EmptyState';
import { ThemedText } from '../ui/ThemedText';

interface Props extends StopPairIds {
  field: keyof StopPair;
  query: string;
  onChoose(stopIds: StopPairIds): void;
  onClearQuery(): void;
  onChooseFromStop(): void;
}

/** Lists every served stop for From, and the stops that a coach reaches from it for To. */
export function StopChoiceList({
  field,
  fromStopId,
  toStopId,
  query,
  onChoose,
  onClearQuery,
  onChooseFromStop,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const timetable = useTimetable();
  const from =
    field === 'to' && fromStopId ? timetable.findStop(fromStopId) : undefined;
  const chooseStop = useCallback(
    (stop: Stop) =>
      onChoose(
        applyStopChoice(timetable, { fromStopId, toStopId }, field, stop),
      ),
    [field, fromStopId, onChoose, timetable, toStopId],
  );
  const stops = useMemo(
    () =>
      from
        ? listReachableStops(timetable, from)
        : timetable.stops.filter(isStopServed),
    [from, timetable],
  );
  if (from && stops.length === 0) {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title="No coach leaves from this stop"
        description="Coaches may leave from another stop nearby."
        action={{ label: 'Start somewhere else', onPress: onChooseFromStop }}
      />
    );
  }
  return (
    <StopList
      stops={stops}
      query={query}
      onStopPress={chooseStop}
      header={
        from && (
          <ThemedText
            variant="metadataName"
            color="textMuted"
            style={styles.note}
          >
            {`Stops with a direct coach from ${from.name}`}
          </ThemedText>
        )
      }
      emptyState={
        <EmptyState
          icon="magnify"
          title="No stops found"
          description={
            from
              ? 'Only stops that you can reach without a change are listed.'
              : 'Check the spelling, or try a shorter name.'
          }
          action={{ label: 'Show all stops', onPress: onClearQuery }}
        />
      }
    />
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    note: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  });
