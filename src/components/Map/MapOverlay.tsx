import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMaxPanelFontScale } from '../../hooks/useFontScale';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MapButton } from './MapButton';

interface Props {
  banner: ReactNode;
  panel: ReactNode;
  onRecenter(): void;
  /** Reports the height at the map's bottom edge that `panel` covers. */
  onPanelHeightChange(height: number): void;
}

/** The controls that float over the Map tab. Touches between them reach the map. */
export function MapOverlay({
  banner,
  panel,
  onRecenter,
  onPanelHeightChange,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  const maxPanelFontScale = useMaxPanelFontScale();
  return (
    <View style={[styles.overlay, { top, left, right }]}>
      <View style={styles.bannerArea}>
        <FontScaleLimit>{banner}</FontScaleLimit>
      </View>
      <MapButton
        icon="crosshairs-gps"
        accessibilityLabel="Recentre map"
        onPress={onRecenter}
        style={styles.button}
      />
      {panel && (
        <View
          testID="mapPanel"
          style={styles.panel}
          onLayout={event =>
            onPanelHeightChange(event.nativeEvent.layout.height)
          }
        >
          <FontScaleLimit maxScale={maxPanelFontScale}>{panel}</FontScaleLimit>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    overlay: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
    bannerArea: { flex: 1, padding: space.md, pointerEvents: 'box-none' },
    // The map's logo is at the bottom left, and its copyright line below the button.
    button: {
      alignSelf: 'flex-end',
      marginRight: space.gutter,
      marginBottom: space.lg,
    },
    panel: {
      maxHeight: '65%',
      paddingHorizontal: space.md,
      paddingBottom: space.md,
    },
  });
