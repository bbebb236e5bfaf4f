import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoardEntry } from '../../domain/departures/boardEntry';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { DepartureStatusBadge } from '../ui/DepartureStatusBadge';
import { ThemedText } from '../ui/ThemedText';
import { BoardEntryTime } from './BoardEntryTime';
import { EntryRouteChip } from './EntryRouteChip';
import { LastKnownDelayNote } from './LastKnownDelayNote';

interface Props {
  entry: BoardEntry;
  /** Precedes the destination in its column. */
  heading?: ReactNode;
  /** For a list: a smaller destination, and a status only when the coach is late or early. */
  isBrief?: boolean;
}

/** A stop's next departure, on Favorites and on the map's card. */
export function NextDepartureSummary({
  entry,
  heading,
  isBrief = false,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { terminusName, punctuality, lastKnownDelay } = entry;
  const isStatusVisible =
    !isBrief || punctuality.kind === 'late' || punctuality.kind === 'early';
  const time = <BoardEntryTime entry={entry} />;
  return (
    <View style={styles.lines}>
      <View style={styles.columns}>
        <View style={[styles.lines, styles.description]}>
          {heading}
          {isLargeText && time}
          <View style={styles.destinationAndStatus}>
            <View style={styles.destination}>
              <EntryRouteChip
                entry={entry}
                size={isBrief ? 'small' : 'medium'}
              />
              <ThemedText
                variant={isBrief ? 'metadataName' : 'label'}
                color={isBrief ? 'textMuted' : 'textPrimary'}
                style={styles.name}
              >
                {terminusName}
              </ThemedText>
            </View>
            {isStatusVisible && (
              <View style={styles.status}>
                <DepartureStatusBadge punctuality={punctuality} />
              </View>
            )}
          </View>
        </View>
        {!isLargeText && time}
      </View>
      {lastKnownDelay && <LastKnownDelayNote delay={lastKnownDelay} />}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    lines: { gap: 6 },
    columns: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    description: { flex: 1 },
    destinationAndStatus: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      rowGap: 6,
    },
    destination: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
    },
    name: { flexShrink: 1 },
    status: { maxWidth: '100%' },
  });
