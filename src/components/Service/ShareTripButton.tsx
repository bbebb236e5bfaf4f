import { Platform } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { PassengerStops } from '../../domain/service/passengerStops';
import type { Service } from '../../domain/service/service';
import { formatShareText } from '../../domain/service/shareText';
import {
  getTripProgress,
  type TripLiveData,
} from '../../domain/service/tripProgress';
import { IconButton } from '../ui/IconButton';
import { showNotice } from '../ui/showNotice';

interface Props {
  service: Service;
  live: TripLiveData;
  passengerStops: PassengerStops;
}

export function ShareTripButton({ service, live, passengerStops }: Props) {
  const { clock, externalApps } = usePlatformAdapters();

  function shareTrip() {
    const progress = getTripProgress(service, live, clock.getNow());
    externalApps
      .shareText(formatShareText(service, progress, passengerStops))
      .catch(() => showNotice({ title: "Couldn't share this trip" }));
  }

  return (
    <IconButton
      icon={
        Platform.OS === 'android' ? 'share-variant-outline' : 'export-variant'
      }
      label="Share this trip"
      onPress={shareTrip}
    />
  );
}
