import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { IsoDate } from '../../domain/time/calendar';
import { formatShortDate } from '../../domain/time/formatTime';
import { formatEarlierService } from '../../domain/timetableGrid/formatEarlierService';
import type { EarlierService } from '../../domain/timetableGrid/timetableDay';
import { MessageBanner } from '../ui/MessageBanner';

interface Props {
  earlierServices: EarlierService[];
  onSelectDate(date: IsoDate): void;
}

export function EarlierServiceBanners({
  earlierServices,
  onSelectDate,
}: Props) {
  const { timeZone } = usePlatformAdapters().configuration;
  return earlierServices.map(service => (
    <MessageBanner
      key={service.serviceDate}
      tone="info"
      icon="information-outline"
      message={formatEarlierService(service, timeZone)}
      action={{
        label: formatShortDate(service.serviceDate),
        onPress: () => onSelectDate(service.serviceDate),
      }}
    />
  ));
}
