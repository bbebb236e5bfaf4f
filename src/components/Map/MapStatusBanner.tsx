import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { LocationBanner } from '../Location/LocationBanner';
import { MessageBanner } from '../ui/MessageBanner';

interface Props {
  hasVisibleStops: boolean;
  showsLocationStatus: boolean;
  onShowAllStops(): void;
}

/** One message at a time: an area without stops, else a problem with the location. */
export function MapStatusBanner({
  hasVisibleStops,
  showsLocationStatus,
  onShowAllStops,
}: Props) {
  const styles = useThemedStyles(createStyles);
  if (!hasVisibleStops) {
    return (
      <MessageBanner
        tone="neutral"
        icon="map-search-outline"
        message="No stops in this area"
        action={{ label: 'Show all', onPress: onShowAllStops }}
        style={styles.floating}
      />
    );
  }
  return showsLocationStatus ? (
    <LocationBanner style={styles.floating} />
  ) : null;
}

const createStyles = ({ floatingShadow }: Theme) =>
  StyleSheet.create({ floating: { boxShadow: floatingShadow } });
