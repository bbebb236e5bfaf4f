import { StyleSheet, View } from 'react-native';
import type { LiveBanner } from '../../domain/live/liveBanner';
import { isStopServed } from '../../domain/stops/nearestStops';
import type { Stop } from '../../domain/timetable/model';
import type { CallKind } from '../../domain/timetable/stopCalls';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { LiveStatusBanner } from '../Live/LiveStatusBanner';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TimeZoneNote } from '../ui/TimeZoneNote';
import { StopSummary } from './StopSummary';

interface Props {
  stop: Stop;
  kind: CallKind;
  banner: LiveBanner | null;
  onSelectKind(kind: CallKind): void;
  onRetry(): Promise<unknown>;
}

const SEGMENTS = [
  { value: 'departure', label: 'Departures' },
  { value: 'arrival', label: 'Arrivals' },
] as const;

export function StopBoardHeader({
  stop,
  kind,
  banner,
  onSelectKind,
  onRetry,
}: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.header}>
      <StopSummary stop={stop} />
      {isStopServed(stop) && (
        <>
          <SegmentedControl<CallKind>
            segments={SEGMENTS}
            selectedValue={kind}
            onSelect={onSelectKind}
          />
          <LiveStatusBanner banner={banner} onRetry={onRetry} />
          <TimeZoneNote />
        </>
      )}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({ header: { gap: space.md } });
