import { formatSpokenPunctuality } from '../live/formatPunctuality';
import { joinSpokenParts } from '../text/joinText';
import { formatCoachName } from './formatService';
import type { TripSummary } from './tripSummary';

/** Returns the whole card as one phrase. It omits the age, which changes every second. */
export function formatSpokenSummary(summary: TripSummary): string {
  const { route, badge } = summary;
  return joinSpokenParts(
    formatCoachName(route.code),
    summary.directionLabel,
    summary.warning,
    summary.startText,
    `${summary.targetLabel} ${summary.targetName}`,
    summary.relativeDay,
    summary.clockTime,
    badge.kind === 'estimate' ? 'estimate' : formatSpokenPunctuality(badge),
    summary.countdown,
    summary.note,
  ).replaceAll(' · ', ', ');
}
