import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';

const FADE_HEIGHT = 20;

/** Fades the map under the status bar, so that markers and labels do not obscure its text. */
export function StatusBarScrim() {
  const { background } = useTheme().colors;
  const { top } = useSafeAreaInsets();
  const height = top + FADE_HEIGHT;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0.95} />
            <Stop
              offset={(0.8 * top) / height}
              stopColor={background}
              stopOpacity={0.85}
            />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
