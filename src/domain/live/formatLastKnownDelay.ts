import { formatClockTime } from '../time/formatTime';
import { formatPunctualityPhrase } from './formatPunctuality';
import type { LastKnownDelay } from './lastKnown';
import { classifyDelay } from './punctuality';

/** Returns "Last known: 5 min late at 09:35". */
export function formatLastKnownDelay(
  { delayMs, observedAt }: LastKnownDelay,
  timeZone: string,
): string {
  const phrase = formatPunctualityPhrase(classifyDelay(delayMs));
  return `Last known: ${phrase} at ${formatClockTime(observedAt, timeZone)}`;
}
