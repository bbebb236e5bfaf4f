import { StyleSheet } from 'react-native';
import { useLocationContext } from '../../contexts/LocationContext';
import type { MapViewProps } from '../../contexts/mapAdapter';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { useIsScreenActive } from '../../hooks/useDeviceState';
import { useTheme } from '../../theme/ThemeContext';

interface Props extends Omit<
  MapViewProps,
  'colorScheme' | 'isInteractive' | 'showsUserLocation'
> {
  isInteractive?: boolean;
}

/** The map in the app's color scheme. It never prompts for location permission. */
export function ThemedMap({ isInteractive = true, style, ...mapProps }: Props) {
  const { MapView } = usePlatformAdapters();
  const { colorScheme } = useTheme();
  const { permission } = useLocationContext();
  // The map's own position dot keeps the phone's location hardware running.
  const isScreenActive = useIsScreenActive();
  return (
    <MapView
      colorScheme={colorScheme}
      isInteractive={isInteractive}
      showsUserLocation={permission === 'granted' && isScreenActive}
      style={style ?? styles.map}
      {...mapProps}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
