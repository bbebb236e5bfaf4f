import { Platform } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { PassengerStops } from '../../domain/service/passengerStops';
import type { Service } from '../../domain/service/service';
import { formatShareText } from '../../domain/service/shareText';
import {
  getTripProgress,
  type TripLiveData,
} from '../../domain/service/tripProgress';
import { showNotice } from '../ui/showNotice';

export const SHARE_ICON =
  Platform.OS === 'android' ? 'share-variant-outline' : 'export-variant';

/** Returns a function that opens the system share sheet for `stops`. It resolves to false after showing a failure. */
export function useShareTrip(service: Service, live: TripLiveData) {
  const { clock, externalApps } = usePlatformAdapters();
  return async function shareTrip(stops: PassengerStops): Promise<boolean> {
    const progress = getTripProgress(service, live, clock.getNow());
    try {
      await externalApps.shareText(formatShareText(service, progress, stops));
      return true;
    } catch {
      showNotice({ title: "Couldn't share this trip" });
      return false;
    }
  };
}
