import { StyleSheet, View } from 'react-native';
import type { TripSummary } from '../../domain/service/tripSummary';
import type { LiveTripState } from '../../hooks/useLiveTrip';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { LiveStatusBanner } from '../Live/LiveStatusBanner';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TimeZoneNote } from '../ui/TimeZoneNote';
import { CompactTripSummary } from './CompactTripSummary';
import { TripSummaryCard } from './TripSummaryCard';

export type ServiceView = 'list' | 'map';

interface Props {
  summary: TripSummary;
  live: LiveTripState;
  isCompact: boolean;
  view: ServiceView;
  onSelectView(view: ServiceView): void;
}

const VIEWS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
] as const;

/** Everything that stays above the list and the map. */
export function ServiceOverview({
  summary,
  live,
  isCompact,
  view,
  onSelectView,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const Summary = isCompact ? CompactTripSummary : TripSummaryCard;
  return (
    <View style={styles.overview}>
      <FontScaleLimit>
        <LiveStatusBanner banner={live.banner} onRetry={live.refresh} />
      </FontScaleLimit>
      <Summary summary={summary} />
      <SegmentedControl
        segments={VIEWS}
        selectedValue={view}
        onSelect={onSelectView}
      />
      <TimeZoneNote />
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    overview: {
      gap: space.sm,
      paddingHorizontal: space.gutter,
      paddingBottom: space.sm,
    },
  });
