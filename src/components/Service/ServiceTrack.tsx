import { StyleSheet, View } from 'react-native';
import type { LineState } from '../../domain/service/timeline';
import { getRouteColor } from '../../theme/routeColors';
import { useTheme } from '../../theme/ThemeContext';
import { TIMELINE_TRACK_WIDTH, TimelineTrack } from '../ui/TimelineTrack';
import { VehicleGraphic } from './VehicleGraphic';

interface Props {
  routeId: string;
  lineAbove: LineState;
  lineBelow: LineState;
  dotVariant?: 'ring' | 'solid' | 'passed';
  /** Replaces the dot. */
  vehicle?: { isStale: boolean } | null;
}

/** One row's part of the route line, in the route's color ahead of the coach. */
export function ServiceTrack({
  routeId,
  lineAbove,
  lineBelow,
  dotVariant,
  vehicle,
}: Props) {
  const { colors, colorScheme } = useTheme();
  const routeColor = getRouteColor(routeId).line[colorScheme];
  const lineColors = {
    none: undefined,
    passed: colors.border,
    ahead: routeColor,
  };
  const dot = dotVariant && {
    variant: dotVariant,
    color: dotVariant === 'passed' ? colors.inactive : routeColor,
  };
  return (
    <TimelineTrack
      colorAbove={lineColors[lineAbove]}
      colorBelow={lineColors[lineBelow]}
      dot={vehicle ? undefined : dot}
    >
      {vehicle && (
        <View style={styles.vehicle}>
          <VehicleGraphic
            routeId={routeId}
            isStale={vehicle.isStale}
            size={TIMELINE_TRACK_WIDTH + 8}
          />
        </View>
      )}
    </TimelineTrack>
  );
}

const styles = StyleSheet.create({ vehicle: { position: 'absolute' } });
