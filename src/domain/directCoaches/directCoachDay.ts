import findLast from 'lodash/findLast';
import partition from 'lodash/partition';
import { hasTimePassed } from '../departures/callTiming';
import type { LiveDepartureState } from '../departures/departureCandidates';
import { getLocalDate, type Instant, type IsoDate } from '../time/calendar';
import type { Timetable } from '../timetable/model';
import {
  findNextDirectCoachDate,
  listDirectCoaches,
  type DirectCoach,
} from './directCoaches';
import {
  createDirectCoachResult,
  type DirectCoachResult,
} from './directCoachResult';
import { isReachable, type StopPair } from './reachableStops';

/** Why no coach is left to board. */
export type DirectCoachGap =
  | { kind: 'unreachable' }
  | { kind: 'outOfDate' }
  | { kind: 'noneOnDate' | 'noMoreToday'; nextDate: IsoDate | null };

export interface DirectCoachDay {
  /** Today's coaches that have left; empty on any other date. */
  departed: DirectCoachResult[];
  remaining: DirectCoachResult[];
  /** Null while `remaining` has a coach that is not cancelled. */
  gap: DirectCoachGap | null;
}

/** Decides what the Direct coaches screen shows for the boarding date `date`. */
export function getDirectCoachDay(
  timetable: Timetable,
  stops: StopPair,
  date: IsoDate,
  live: LiveDepartureState,
  now: Instant,
): DirectCoachDay {
  const coaches = listDirectCoaches(timetable, stops, date, live, now);
  const isToday = date === getLocalDate(now, timetable.timeZone);
  const lastCoach = findLast(coaches, coach => !coach.isCancelled);
  const [departed, remaining] = partition(
    coaches,
    coach => isToday && hasTimePassed(coach, now),
  );
  const createResult = (coach: DirectCoach) =>
    createDirectCoachResult(timetable, coach, date, coach === lastCoach, now);

  function getGap(): DirectCoachGap {
    if (!isReachable(timetable, stops)) {
      return { kind: 'unreachable' };
    }
    const nextDate = findNextDirectCoachDate(timetable, stops, date);
    if (isToday && coaches.length > 0) {
      return { kind: 'noMoreToday', nextDate };
    }
    return nextDate === null && date > timetable.lastValidDate
      ? { kind: 'outOfDate' }
      : { kind: 'noneOnDate', nextDate };
  }

  return {
    departed: departed.map(createResult),
    remaining: remaining.map(createResult),
    gap: remaining.every(coach => coach.isCancelled) ? getGap() : null,
  };
}
