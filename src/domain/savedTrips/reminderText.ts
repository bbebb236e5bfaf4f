import { formatPunctualityPhrase } from '../live/formatPunctuality';
import { classifyDelay } from '../live/punctuality';
import { formatCoachName } from '../service/formatService';
import type { Instant } from '../time/calendar';
import { formatClockTime, formatTimeZoneName } from '../time/formatTime';
import type { ReminderCall } from './reminderCall';

export const REMINDER_TITLES = {
  boarding: 'Get ready to board',
  alighting: 'Get ready to get off',
};

/** States `basisTime`, and the delay when the reminder comes early because it does not rely on it. */
export function formatReminderBody(
  call: ReminderCall,
  basisTime: Instant,
  deliveryTime: Instant,
  timeZone: string,
): string {
  const coach = formatCoachName(call.routeCode);
  const action = call.role === 'boarding' ? 'leave' : 'reach';
  const timeText = `${formatClockTime(basisTime, timeZone)} ${formatTimeZoneName(timeZone)}`;
  const callText = `to ${action} ${call.stopName} at ${timeText}`;
  if (call.isRemoved) {
    return `${coach} was scheduled ${callText}, but the timetable has changed.`;
  }
  const verb = basisTime < deliveryTime ? 'was' : 'is';
  const source = basisTime === call.scheduled ? 'scheduled' : 'expected';
  const sentence = `${coach} ${verb} ${source} ${callText}.`;
  const ignoredDelay = classifyDelay(call.estimated - basisTime);
  return ignoredDelay.kind === 'late'
    ? `${sentence} It was running ${formatPunctualityPhrase(ignoredDelay)}, but may catch up.`
    : sentence;
}
