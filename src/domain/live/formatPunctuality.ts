import { formatCount } from '../text/formatCount';
import { formatDuration } from '../time/formatTime';
import type { Punctuality } from './punctuality';

const STATUS_WORDS = {
  onTime: 'On time',
  late: 'Late',
  early: 'Early',
  cancelled: 'Cancelled',
  scheduledOnly: 'Scheduled only',
};

/** Returns "Late · 5 min" or "On time". */
export function formatPunctualityBadge(punctuality: Punctuality): string {
  const word = STATUS_WORDS[punctuality.kind];
  return 'minutes' in punctuality
    ? `${word} · ${formatDuration(punctuality.minutes)}`
    : word;
}

/** Returns "5 min late" or "on time", for use inside a sentence. */
export function formatPunctualityPhrase(punctuality: Punctuality): string {
  const word = STATUS_WORDS[punctuality.kind].toLowerCase();
  return 'minutes' in punctuality
    ? `${formatDuration(punctuality.minutes)} ${word}`
    : word;
}

/** Returns "5 minutes late" or "on time", for screen readers. */
export function formatSpokenPunctuality(punctuality: Punctuality): string {
  const word = STATUS_WORDS[punctuality.kind].toLowerCase();
  return 'minutes' in punctuality
    ? `${formatCount(punctuality.minutes, 'minute')} ${word}`
    : word;
}
