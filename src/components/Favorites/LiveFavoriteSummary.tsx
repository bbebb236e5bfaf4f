import type { Stop } from '../../domain/timetable/model';
import { useNextDeparture } from '../../hooks/useNextDeparture';
import { useNoDepartureText } from '../Departures/useNoDepartureText';
import { FavoriteSummary, type SummaryHandlers } from './FavoriteSummary';

interface Props {
  stop: Stop;
  details: string;
  handlers: SummaryHandlers;
}

export function LiveFavoriteSummary({ stop, details, handlers }: Props) {
  const { departure } = useNextDeparture(stop);
  const noDepartureText = useNoDepartureText(stop);
  return (
    <FavoriteSummary
      name={stop.name}
      details={details}
      content={departure ?? noDepartureText}
      handlers={handlers}
    />
  );
}
