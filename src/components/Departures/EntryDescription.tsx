import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoardEntry } from '../../domain/departures/boardEntry';
import { formatEntryTitles } from '../../domain/departures/formatEntryTitles';
import type { CallKind } from '../../domain/timetable/stopCalls';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { DepartureStatusBadge } from '../ui/DepartureStatusBadge';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  entry: BoardEntry;
  kind: CallKind;
  /** Precedes the name on its line. */
  titleLeading: ReactNode;
}

/** The destination or origin of a row, with its direction and its status. */
export function EntryDescription({ entry, kind, titleLeading }: Props) {
  const styles = useThemedStyles(createStyles);
  const { title, subtitle } = formatEntryTitles(entry, kind);
  return (
    <View style={styles.description}>
      <View style={styles.title}>
        {titleLeading}
        <ThemedText variant="rowTitle" style={styles.name}>
          {title}
        </ThemedText>
      </View>
      {subtitle !== '' && (
        <ThemedText variant="metadataName" color="textMuted">
          {subtitle}
        </ThemedText>
      )}
      <View style={styles.badges}>
        <DepartureStatusBadge punctuality={entry.punctuality} />
        {entry.isLastCoach && (
          <ThemedText variant="badgeStrong" color="textSecondary">
            Last coach
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    // As high as the time column with a countdown, so that the row does not grow when live times arrive.
    description: { flex: 1, minHeight: 68, gap: space.xxs },
    title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    name: { flex: 1 },
    badges: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      rowGap: space.xs,
      marginTop: space.xs,
    },
  });
