import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoardEntry } from '../../domain/departures/boardEntry';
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
  const { terminusName, directionLabel } = entry;
  const isNameRepeated = directionLabel.endsWith(terminusName);
  return (
    <View style={styles.description}>
      <View style={styles.title}>
        {titleLeading}
        <ThemedText variant="rowTitle" style={styles.name}>
          {kind === 'arrival' ? `From ${terminusName}` : terminusName}
        </ThemedText>
      </View>
      {directionLabel !== '' && (
        <ThemedText
          variant="metadataName"
          color="textMuted"
          numberOfLines={isNameRepeated ? 1 : undefined}
        >
          {directionLabel}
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
    description: { flex: 1, gap: space.xxs },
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
