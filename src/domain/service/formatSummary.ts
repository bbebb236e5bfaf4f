import upperFirst from 'lodash/upperFirst';
import {
  formatPunctualityPhrase,
  formatSpokenPunctuality,
} from '../live/formatPunctuality';
import { joinMetadata, joinSpokenParts } from '../text/joinText';
import { formatCoachName } from './formatService';
import type { TripSummary } from './tripSummary';

/** Returns one line for the badge, the countdown and the note: "5 min late · in 18 min · 2 stops to go". */
export function formatSummaryStatus({
  badge,
  countdown,
  note,
}: TripSummary): string {
  if (note && !countdown) {
    return note;
  }
  const phrase =
    badge.kind === 'estimate' ? 'estimate' : formatPunctualityPhrase(badge);
  return joinMetadata(upperFirst(phrase), countdown);
}

/** Returns the whole card as one phrase. It omits the age, which changes every second. */
export function formatSpokenSummary(summary: TripSummary): string {
  const { route, badge } = summary;
  return joinSpokenParts(
    formatCoachName(route.code),
    summary.directionLabel,
    summary.startText,
    `${summary.targetLabel} ${summary.targetName}`,
    summary.relativeDay,
    summary.clockTime,
    badge.kind === 'estimate' ? 'estimate' : formatSpokenPunctuality(badge),
    summary.countdown,
    summary.note,
  ).replaceAll(' · ', ', ');
}
