import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';

const PIN_SIZE = 30;
const PIN_POSITIONS = [
  { top: '14%', left: '24%' },
  { top: '28%', left: '68%' },
  { top: '44%', left: '40%' },
  { top: '62%', left: '18%' },
  { top: '74%', left: '60%' },
] as const;

export function MapSkeleton() {
  const styles = useThemedStyles(createStyles);
  return (
    <SkeletonGroup label="Loading the map" style={styles.map}>
      {PIN_POSITIONS.map(position => (
        <View key={position.top} style={[styles.pin, position]}>
          <SkeletonBlock
            width={PIN_SIZE}
            height={PIN_SIZE}
            borderRadius={PIN_SIZE / 2}
          />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    map: { flexGrow: 1, backgroundColor: colors.track },
    pin: { position: 'absolute' },
  });
