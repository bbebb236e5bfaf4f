import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { Stop } from '../../domain/timetable/model';
import { useFontScale } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from '../ui/PressableSurface';
import { showNotice } from '../ui/showNotice';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  stop: Stop;
}

/** In a narrower window the full label would cover the stop's marker. */
const MIN_WIDTH_FOR_FULL_LABEL = 360;

export function OpenInMapsButton({ stop }: Props) {
  const styles = useThemedStyles(createStyles);
  const { externalApps } = usePlatformAdapters();
  const { width } = useWindowDimensions();
  const hasRoomForLabel = width >= MIN_WIDTH_FOR_FULL_LABEL * useFontScale();

  function openMapsApp() {
    externalApps
      .openMapsApp({ lat: stop.lat, lon: stop.lon }, stop.name)
      .catch(() => showNotice({ title: "Couldn't open a maps app" }));
  }

  return (
    <PressableSurface
      aria-label="Open in Maps"
      onPress={openMapsApp}
      style={styles.target}
    >
      <View style={styles.pill}>
        <ThemedIcon name="open-in-new" size={16} />
        <ThemedText variant="label">
          {hasRoomForLabel ? 'Open in Maps' : 'Maps'}
        </ThemedText>
      </View>
    </PressableSurface>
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
    target: {
      minHeight: touchTarget,
      minWidth: touchTarget,
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: space.md,
      paddingVertical: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.trackSelected,
      boxShadow: raisedShadow,
    },
  });
