import type { Stop } from '../../domain/timetable/model';
import { useNextDeparture } from '../../hooks/useNextDeparture';
import { FavoriteSummary, type SummaryHandlers } from './FavoriteSummary';

interface Props {
  stop: Stop;
  details?: string;
  handlers: SummaryHandlers;
}

export function LiveFavoriteSummary({ stop, details, handlers }: Props) {
  const { departure } = useNextDeparture(stop);
  return (
    <FavoriteSummary
      name={stop.name}
      details={details}
      content={departure ?? 'No departures in the next 7 days'}
      handlers={handlers}
    />
  );
}
