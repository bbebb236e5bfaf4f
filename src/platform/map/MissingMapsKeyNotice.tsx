import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedIcon } from '../../components/ui/ThemedIcon';
import { ThemedText } from '../../components/ui/ThemedText';
import type { MapViewProps } from '../../contexts/mapAdapter';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';

/** Replaces the map in a debug build without a key, where the Maps SDK would crash the app. */
export function MissingMapsKeyNotice({ ref, style }: MapViewProps) {
  const styles = useThemedStyles(createStyles);
  useImperativeHandle(ref, () => ({ fitBounds() {} }));
  return (
    <View style={[styles.container, style]}>
      <ThemedIcon name="map-marker-off-outline" size={28} color="textMuted" />
      <ThemedText variant="metadata" color="textSecondary" style={styles.text}>
        No map: this build has no Google Maps key.
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      padding: space.gutter,
      backgroundColor: colors.track,
    },
    text: { textAlign: 'center' },
  });
