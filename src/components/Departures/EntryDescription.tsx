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
}

/** The destination or origin of a row, with its direction and its status. */
export function EntryDescription({ entry, kind }: Props) {
  const styles = useThemedStyles(createStyles);
  const { terminusName, directionLabel } = entry;
  const isNameRepeated = directionLabel.endsWith(terminusName);
  return (
    <View style={styles.description}>
      <ThemedText variant="rowTitle">
        {kind === 'arrival' ? `From ${terminusName}` : terminusName}
      </ThemedText>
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
    description: { gap: space.xxs },
    badges: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      rowGap: space.xs,
      marginTop: space.xs,
    },
  });
