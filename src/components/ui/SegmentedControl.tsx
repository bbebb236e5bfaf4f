import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStyleTransition } from '../../hooks/useStyleTransition';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from './PressableSurface';
import { TabList } from './TabList';
import { ThemedText } from './ThemedText';

interface Props<Value> {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** "Departures" fits half of a 320-point phone at this factor. */
const MAX_LABEL_FONT_SCALE = 1.6;

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: Props<Value>) {
  const styles = useThemedStyles(createStyles);
  const slideTransition = useStyleTransition('left');
  const selectedIndex = segments.findIndex(
    ({ value }) => value === selectedValue,
  );
  const widthPercent = 100 / segments.length;
  return (
    <TabList style={styles.track}>
      <Animated.View
        style={[
          styles.thumbSlot,
          slideTransition,
          {
            width: `${widthPercent}%`,
            left: `${selectedIndex * widthPercent}%`,
          },
        ]}
      >
        <View style={styles.thumb} />
      </Animated.View>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <PressableSurface
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <ThemedText
              variant={isSelected ? 'labelStrong' : 'label'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </ThemedText>
          </PressableSurface>
        );
      })}
    </TabList>
  );
}

const createStyles = ({
  colors,
  radius,
  raisedShadow,
  space,
  touchTarget,
}: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radius.control,
      backgroundColor: colors.track,
    },
    thumbSlot: { position: 'absolute', top: 0, bottom: 0, padding: space.xs },
    thumb: {
      flex: 1,
      borderRadius: radius.control - 3,
      backgroundColor: colors.trackSelected,
      boxShadow: raisedShadow,
    },
    segment: {
      flex: 1,
      minHeight: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      padding: space.sm,
      borderRadius: radius.control,
    },
  });
