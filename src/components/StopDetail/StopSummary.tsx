import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatStopRouteSummary } from '../../domain/stops/formatSpokenStop';
import { isStopServed } from '../../domain/stops/nearestStops';
import { joinMetadata } from '../../domain/text/joinText';
import { formatStopDetails } from '../../domain/timetable/formatStop';
import { listStopRoutes } from '../../domain/timetable/lookup';
import type { Stop } from '../../domain/timetable/model';
import { useMaxPanelFontScale } from '../../hooks/useFontScale';
import { useTimetable } from '../../hooks/useTimetable';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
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
export const StopSummary = memo(function StopSummary({ stop }: Props) {
  const styles = useThemedStyles(createStyles);
  const timetable = useTimetable();
  const maxFontScale = useMaxPanelFontScale();
  // The board below already says that an unserved stop has no coaches.
  const routeSummary = isStopServed(stop)
    ? formatStopRouteSummary(timetable, stop)
    : null;
  const details = joinMetadata(formatStopDetails(stop), routeSummary);
  return (
    <FontScaleLimit maxScale={maxFontScale}>
      <View>
        <ThemedText role="heading" variant="title">
          {stop.name}
        </ThemedText>
        <View style={styles.details}>
          {details !== '' && (
            <ThemedText color="textMuted">{details}</ThemedText>
          )}
          {routeSummary === null && (
            <RouteChipList
              routes={listStopRoutes(timetable, stop)}
              maxChipCount={MAX_CHIP_COUNT}
            />
          )}
        </View>
        <StopLocationMap stop={stop}>
          <OpenInMapsButton stop={stop} />
        </StopLocationMap>
      </View>
    </FontScaleLimit>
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
