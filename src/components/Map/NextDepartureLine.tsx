import { StyleSheet, View } from 'react-native';
import type { BoardEntry } from '../../domain/departures/boardEntry';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { BoardEntryTime } from '../Departures/BoardEntryTime';
import { DepartureStatusBadge } from '../ui/DepartureStatusBadge';
import { RouteCodeChip } from '../ui/RouteCodeChip';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  departure: BoardEntry;
}

export function NextDepartureLine({ departure }: Props) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { routeId, routeCode, terminusName, punctuality } = departure;
  const description = (
    <View style={styles.description}>
      <ThemedText variant="label">{terminusName}</ThemedText>
      <DepartureStatusBadge punctuality={punctuality} />
    </View>
  );
  return (
    <>
      <View style={styles.line}>
        <RouteCodeChip
          route={{ id: routeId ?? routeCode, code: routeCode }}
          size="medium"
        />
        <View style={styles.middle}>{!isLargeText && description}</View>
        <BoardEntryTime entry={departure} />
      </View>
      {isLargeText && description}
    </>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    middle: { flex: 1 },
    description: { alignItems: 'flex-start', gap: space.xs },
  });
