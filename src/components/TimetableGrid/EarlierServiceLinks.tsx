import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { IsoDate } from '../../domain/time/calendar';
import { formatShortDate } from '../../domain/time/formatTime';
import { formatEarlierService } from '../../domain/timetableGrid/formatEarlierService';
import type { TimetableDay } from '../../domain/timetableGrid/timetableDay';
import { EmptyState } from '../ui/EmptyState';
import { MessageBanner } from '../ui/MessageBanner';

interface Props {
  day: TimetableDay;
  onSelectDate(date: IsoDate): void;
}

/** A banner above the grid for each earlier service date, or a full state where there is no grid. */
export function EarlierServiceLinks({ day, onSelectDate }: Props) {
  const { timeZone } = usePlatformAdapters().configuration;
  return day.earlierServices.map(service => {
    const { serviceDate } = service;
    const message = formatEarlierService(service, timeZone);
    const dateText = formatShortDate(serviceDate);
    const onPress = () => onSelectDate(serviceDate);
    return day.kind === 'grid' ? (
      <MessageBanner
        key={serviceDate}
        tone="info"
        icon="information-outline"
        message={message}
        action={{ label: dateText, onPress }}
      />
    ) : (
      <EmptyState
        key={serviceDate}
        icon="calendar-arrow-left"
        title={message}
        action={{ label: `Show ${dateText}`, onPress }}
      />
    );
  });
}
