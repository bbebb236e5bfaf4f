import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { BoardEntry } from '../../domain/departures/boardEntry';
import { formatSpokenEntry } from '../../domain/departures/formatBoardEntry';
import type { CallKind } from '../../domain/timetable/stopCalls';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from '../ui/PressableSurface';
import { BoardEntryTime } from './BoardEntryTime';
import { EntryDescription } from './EntryDescription';
import { EntryRouteChip } from './EntryRouteChip';
import { LastKnownDelayNote } from './LastKnownDelayNote';

interface Props {
  entry: BoardEntry;
  kind: CallKind;
  /** Consecutive rows form one card; the first and the last round its corners. */
  isFirst: boolean;
  isLast: boolean;
  onPress(entry: BoardEntry, kind: CallKind): void;
}

/** Compares props by value, because an entry is rebuilt when its index changes. */
export const BoardEntryRow = memo(function BoardEntryRow({
  entry,
  kind,
  isFirst,
  isLast,
  onPress,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const { timeZone } = usePlatformAdapters().configuration;
  const isStacked = useIsLargeText();
  const chip = <EntryRouteChip entry={entry} size="medium" />;
  const time = <BoardEntryTime entry={entry} showsScheduledTime />;
  return (
    <PressableSurface
      aria-label={formatSpokenEntry(entry, kind, timeZone)}
      onPress={() => onPress(entry, kind)}
      style={[styles.card, isFirst && styles.first, isLast && styles.last]}
    >
      <View style={[styles.content, !isFirst && styles.divided]}>
        {isStacked && time}
        <View style={[styles.columns, styles.chipGap]}>
          {!isStacked && chip}
          <View style={styles.body}>
            <View style={styles.columns}>
              <EntryDescription
                entry={entry}
                kind={kind}
                titleLeading={isStacked && chip}
              />
              {!isStacked && time}
            </View>
            {entry.lastKnownDelay && (
              <LastKnownDelayNote delay={entry.lastKnownDelay} />
            )}
          </View>
        </View>
      </View>
    </PressableSurface>
  );
}, isEqual);

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: 14,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    content: { gap: space.xs, paddingVertical: space.md },
    divided: { borderTopWidth: 1, borderColor: colors.border },
    columns: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
    chipGap: { gap: 10 },
    body: { flex: 1, gap: 6 },
  });
