import type { StyleProp, ViewStyle } from 'react-native';
import { useLocationContext } from '../../contexts/LocationContext';
import type { SettingsPage } from '../../contexts/platformAdapters';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { MessageBanner } from '../ui/MessageBanner';
import { showNotice } from '../ui/showNotice';

interface Props {
  /** Continues the sentence that names the problem: ", so stops are shown A–Z". */
  consequence?: string;
  style?: StyleProp<ViewStyle>;
}

/** Says why the position is missing or approximate, with the one action that helps. */
export function LocationBanner({ consequence = '', style }: Props) {
  const { externalApps } = usePlatformAdapters();
  const { location, requestPermission, retryPosition } = useLocationContext();

  const openSettings = (page: SettingsPage) =>
    externalApps.openSettings(page).catch(() =>
      showNotice({
        title: "Couldn't open Settings",
        description: "Allow location for Waypost in your phone's settings.",
      }),
    );

  const renderProblem = (
    problem: string,
    label: string,
    onPress: () => void,
  ) => (
    <MessageBanner
      tone="info"
      icon="map-marker-off-outline"
      message={problem + consequence}
      action={{ label, onPress }}
      style={style}
    />
  );

  switch (location.status) {
    case 'notRequested':
      return renderProblem(
        'Location is off',
        'Enable location',
        requestPermission,
      );
    case 'denied':
      return renderProblem('Location is off', 'Enable location', () =>
        openSettings('app'),
      );
    case 'servicesOff':
      return renderProblem('Location services are off', 'Enable location', () =>
        openSettings('locationServices'),
      );
    case 'unavailable':
      return renderProblem(
        "Couldn't find your location",
        'Retry',
        retryPosition,
      );
    case 'locating':
      return (
        <MessageBanner
          tone="neutral"
          icon="crosshairs"
          message="Finding your location…"
          style={style}
        />
      );
    case 'found':
      return location.isApproximate ? (
        <MessageBanner
          tone="neutral"
          icon="map-marker-radius-outline"
          message="Your location is approximate"
          action={{ label: 'Settings', onPress: () => openSettings('app') }}
          style={style}
        />
      ) : null;
  }
}
