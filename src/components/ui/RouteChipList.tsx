import { StyleSheet, View } from 'react-native';
import {
  listDistinctRoutes,
  type RouteLabel,
} from '../../domain/timetable/routeCodes';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { RouteCodeChip } from './RouteCodeChip';
import { ThemedText } from './ThemedText';

interface Props {
  routes: readonly RouteLabel[];
  /** The codes beyond this count become "+3". */
  maxChipCount?: number;
}

export function RouteChipList({ routes, maxChipCount = 3 }: Props) {
  const styles = useThemedStyles(createStyles);
  const distinctRoutes = listDistinctRoutes(routes);
  const hiddenCount = distinctRoutes.length - maxChipCount;
  return (
    <View style={styles.list}>
      {distinctRoutes.slice(0, maxChipCount).map(route => (
        <RouteCodeChip key={route.id} route={route} />
      ))}
      {hiddenCount > 0 && (
        <ThemedText
          variant="badge"
          color="textMuted"
        >{`+${hiddenCount}`}</ThemedText>
      )}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    list: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: space.xs,
    },
  });
