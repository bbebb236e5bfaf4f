import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {
  addDays,
  countDaysBetween,
  getIsoWeekday,
  type IsoDate,
} from '../time/calendar';
import { moment } from '../time/zonedMoment';
import type { Timetable } from '../timetable/model';

const DAYS_PER_WEEK = 7;

type ValidityPeriod = Pick<Timetable, 'firstValidDate' | 'lastValidDate'>;

/** Seven consecutive dates that start on today's weekday. */
export interface Week {
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** The dates of the day chips, Monday to Sunday. */
  chipDates: IsoDate[];
  /** The date that a step back selects; null when that week has no valid date. */
  previousWeekDate: IsoDate | null;
  /** The date that a step forward selects; null when that week has no valid date. */
  nextWeekDate: IsoDate | null;
}

/** Returns the week that contains `date`. A step keeps the weekday where it is valid. */
export function getWeek(
  date: IsoDate,
  today: IsoDate,
  { firstValidDate, lastValidDate }: ValidityPeriod,
): Week {
  const weekIndex = Math.floor(countDaysBetween(today, date) / DAYS_PER_WEEK);
  const firstDate = addDays(today, weekIndex * DAYS_PER_WEEK);
  const lastDate = addDays(firstDate, DAYS_PER_WEEK - 1);
  const dates = range(DAYS_PER_WEEK).map(index => addDays(firstDate, index));
  const weekEarlier = addDays(date, -DAYS_PER_WEEK);
  const weekLater = addDays(date, DAYS_PER_WEEK);
  const stepBackDate =
    weekEarlier < firstValidDate ? firstValidDate : weekEarlier;
  const stepForwardDate = weekLater > lastValidDate ? lastValidDate : weekLater;
  return {
    firstDate,
    lastDate,
    chipDates: sortBy(dates, getIsoWeekday),
    previousWeekDate: stepBackDate < firstDate ? stepBackDate : null,
    nextWeekDate: stepForwardDate > lastDate ? stepForwardDate : null,
  };
}

/** Returns "15 – 21 Jan" or "29 Jan – 4 Feb". */
export function formatWeek({ firstDate, lastDate }: Week): string {
  const first = moment.utc(firstDate);
  const last = moment.utc(lastDate);
  const firstFormat = first.isSame(last, 'month') ? 'D' : 'D MMM';
  return `${first.format(firstFormat)} – ${last.format('D MMM')}`;
}
