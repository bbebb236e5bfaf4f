import { StyleSheet, View } from 'react-native';
import type { TripSummary } from '../../domain/service/tripSummary';
import { useMaxPanelFontScale } from '../../hooks/useFontScale';
import type { LiveTripState } from '../../hooks/useLiveTrip';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { LiveStatusBanner } from '../Live/LiveStatusBanner';
import { ListMapToggle, type ListMapView } from '../ui/ListMapToggle';
import { TimeZoneNote } from '../ui/TimeZoneNote';
import { CompactTripSummary } from './CompactTripSummary';
import { TripSummaryCard } from './TripSummaryCard';

interface Props {
  summary: TripSummary;
  live: LiveTripState;
  isCompact: boolean;
  view: ListMapView;
  onSelectView(view: ListMapView): void;
}

/** Everything that stays above the list and the map. */
export function ServiceOverview({
  summary,
  live,
  isCompact,
  view,
  onSelectView,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const summaryFontScale = useMaxPanelFontScale();
  const Summary = isCompact ? CompactTripSummary : TripSummaryCard;
  return (
    <FontScaleLimit>
      <View style={styles.overview}>
        <LiveStatusBanner banner={live.banner} onRetry={live.refresh} />
        <FontScaleLimit maxScale={summaryFontScale}>
          <Summary summary={summary} />
        </FontScaleLimit>
        <ListMapToggle view={view} onSelect={onSelectView} />
        <TimeZoneNote />
      </View>
    </FontScaleLimit>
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
