import { formatCount } from '../text/formatCount';
import { joinMetadata } from '../text/joinText';
import type { Instant } from '../time/calendar';
import { formatTimeUntil } from './formatService';
import type { SummaryTarget } from './summaryTarget';
import type { TripProgress } from './tripProgress';

/** Returns "in 44 min · 3 stops to go"; null when `time` and the position cannot be relied on. */
export function formatSummaryCountdown(
  { kind, callKind, position, toIndex }: SummaryTarget,
  { status, isEstimate }: TripProgress,
  { time, isSaved }: { time: Instant; isSaved: boolean },
  now: Instant,
): string | null {
  if (status === 'cancelled') {
    return null;
  }
  const timeText = formatTimeUntil(time, now);
  if (isEstimate && !isSaved) {
    return callKind === 'departure' && time >= now ? timeText : null;
  }
  if (kind === 'first') {
    return timeText;
  }
  const stopCount = toIndex - Math.floor(position);
  if (callKind === 'arrival' && stopCount <= 0) {
    return isEstimate ? 'Should have arrived' : 'Arrived';
  }
  const isApproaching = kind === 'boarding' || kind === 'markedDeparture';
  return joinMetadata(
    kind === 'current'
      ? `leaves ${formatTimeUntil(time, now, 'now')}`
      : timeText,
    stopCount > 0 &&
      `${formatCount(stopCount, 'stop')} ${isApproaching ? 'away' : 'to go'}`,
  );
}
