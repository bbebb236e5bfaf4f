import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { SkeletonBlock } from './SkeletonBlock';

const CHIP_COUNT = 7;

export function DayPickerSkeleton() {
  const { radius, touchTarget } = useTheme();
  return (
    <>
      <SkeletonBlock width="40%" height={28} />
      <View style={styles.chips}>
        {times(CHIP_COUNT, index => (
          <SkeletonBlock
            key={index}
            width="13%"
            height={touchTarget}
            borderRadius={radius.control}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', justifyContent: 'space-between' },
});
