import { getItem } from '../getItem';
import { createTripUrl } from '../links/createTripUrl';
import { getDisplayedTime } from '../live/callTime';
import { formatLastKnownDelay } from '../live/formatLastKnownDelay';
import { formatPunctualityPhrase } from '../live/formatPunctuality';
import { classifyDelay } from '../live/punctuality';
import { getLocalDate } from '../time/calendar';
import {
  formatClockTime,
  formatShortDate,
  formatTimeZoneName,
} from '../time/formatTime';
import { getTripInstanceId } from '../timetable/tripInstance';
import { formatCoachName } from './formatService';
import type { PassengerStops } from './passengerStops';
import type { Service } from './service';
import type { TripProgress } from './tripProgress';

/** Returns a message that is complete without the app, followed by the trip's link. */
export function formatShareText(
  service: Service,
  progress: TripProgress,
  passengerStops: PassengerStops,
): string {
  const url = createTripUrl(getTripInstanceId(service.instance));
  return `${formatShareMessage(service, progress, passengerStops)}\n${url}`;
}

/** The subject is the passenger's destination, else their boarding stop until it is passed, else the last stop. */
function formatShareMessage(
  { instance, stops, timeZone }: Service,
  progress: TripProgress,
  { boarding, alighting }: PassengerStops,
): string {
  const { status, updatedAt, lastKnownDelay, estimatedPosition } = progress;
  const isBoarding =
    alighting === null && boarding !== null && estimatedPosition <= boarding;
  const stopIndex = isBoarding ? boarding : (alighting ?? stops.length - 1);
  const { arrival, departure } = getItem(progress.stopTimes, stopIndex);
  const call = isBoarding ? departure : arrival;
  const time = getDisplayedTime(call);

  const coach = formatCoachName(instance.route.code);
  const isPassed = stopIndex < progress.passedStopCount;
  const verb = isPassed ? 'was' : 'is';
  const callText = [
    isBoarding ? 'to leave' : 'at',
    getItem(stops, stopIndex).name,
    `at ${formatClockTime(time, timeZone)} ${formatTimeZoneName(timeZone)}`,
    `on ${formatShortDate(getLocalDate(time, timeZone))}`,
  ].join(' ');

  if (status === 'cancelled') {
    return `${coach} is cancelled. It was due ${callText}`;
  }
  const dueText = `${coach} ${verb} due ${callText}`;
  const message = `${dueText} (scheduled time)`;
  if (progress.hasPrediction && updatedAt !== null) {
    const punctuality = classifyDelay(call.estimated - call.scheduled);
    const asOf = formatClockTime(updatedAt, timeZone);
    const delayText = `${formatPunctualityPhrase(punctuality)} (as of ${asOf})`;
    if (call.expected !== null) {
      return `${dueText}, ${delayText}`;
    }
    return isPassed ? message : `${message}. It is running ${delayText}`;
  }
  return lastKnownDelay
    ? `${message}. ${formatLastKnownDelay(lastKnownDelay, timeZone)}`
    : message;
}
