import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Stop } from '../../domain/timetable/model';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { NewsCardRow } from '../News/NewsCardRow';
import { CardRow } from '../ui/CardRow';

interface Props {
  stop: Stop;
  /** Omitted when an empty state above already offers the timetable. */
  onViewTimetable?(): void;
}

export function StopShortcuts({ stop, onViewTimetable }: Props) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  return (
    <View style={styles.list}>
      {onViewTimetable && (
        <CardRow
          variant="filled"
          title="View timetable"
          subtitle="Every coach, day by day"
          icon="timetable"
          onPress={onViewTimetable}
        />
      )}
      <CardRow
        variant="filled"
        title="Direct coaches"
        subtitle="Plan a trip from this stop"
        icon="map-marker-path"
        onPress={() =>
          navigation.navigate('DirectCoaches', { fromStopId: stop.id })
        }
      />
      <NewsCardRow />
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({ list: { gap: 10, paddingTop: space.md } });
