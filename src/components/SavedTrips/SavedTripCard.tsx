import { useNavigation } from '@react-navigation/native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { SavedTrip } from '../../domain/savedTrips/savedTrip';
import {
  getSavedTripSummary,
  getStoredSummary,
} from '../../domain/savedTrips/savedTripSummary';
import type { Service } from '../../domain/service/service';
import { getTripProgress } from '../../domain/service/tripProgress';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useLiveTrip } from '../../hooks/useLiveTrip';
import { TripSummaryCard } from '../Service/TripSummaryCard';

interface Props {
  trip: SavedTrip;
  /** Undefined while no timetable is cached. */
  service: Service | undefined;
}

/** A saved trip's live summary, which opens its Service page. */
export function SavedTripCard({ trip, service }: Props) {
  const navigation = useNavigation();
  const { timeZone } = usePlatformAdapters().configuration;
  const { tripId, serviceDate } = trip;
  const live = useLiveTrip(trip);
  const summary = useClockSelector(now =>
    service
      ? getSavedTripSummary(
          service,
          getTripProgress(service, live, now),
          trip,
          now,
        )
      : getStoredSummary(trip, live.lastKnown, now, timeZone),
  );
  return (
    <TripSummaryCard
      summary={summary}
      onPress={() => navigation.navigate('Service', { tripId, serviceDate })}
    />
  );
}
