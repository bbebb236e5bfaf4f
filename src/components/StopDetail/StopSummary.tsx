import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatStopDetails } from '../../domain/timetable/formatStop';
import { listStopRoutes } from '../../domain/timetable/lookup';
import type { Stop } from '../../domain/timetable/model';
import { useTimetable } from '../../hooks/useTimetable';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { StopLocationMap } from '../Map/StopLocationMap';
import { RouteChipList } from '../ui/RouteChipList';
import { ThemedText } from '../ui/ThemedText';
import { OpenInMapsButton } from './OpenInMapsButton';

interface Props {
  stop: Stop;
}

const MAX_CHIP_COUNT = 5;

/** The stop's name, code, routes and map. */
export const StopSummary = memo(function StopSummaryContent({ stop }: Props) {
  const styles = useThemedStyles(createStyles);
  const routes = listStopRoutes(useTimetable(), stop);
  const details = formatStopDetails(stop);
  return (
    <View>
      <ThemedText role="heading" variant="title">
        {stop.name}
      </ThemedText>
      <View style={styles.details}>
        {details !== '' && <ThemedText color="textMuted">{details}</ThemedText>}
        <RouteChipList routes={routes} maxChipCount={MAX_CHIP_COUNT} />
      </View>
      <StopLocationMap stop={stop}>
        <OpenInMapsButton stop={stop} />
      </StopLocationMap>
    </View>
  );
});

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      rowGap: space.xs,
      marginTop: space.xs,
      marginBottom: space.md,
    },
  });
