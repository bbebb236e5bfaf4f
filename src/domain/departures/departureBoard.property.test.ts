import fc from 'fast-check';
import { buildFeed } from '../../../dev/fixtures/buildFeed';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import type { FeedTrip } from '../../../dev/fixtures/feedTypes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { moment } from '../time/zonedMoment';
import { getDepartureBoard } from './departureBoard';
import { NO_LIVE_DEPARTURES } from './departureCandidates';
import { findNextDeparture } from './nextDeparture';

const RUN_OPTIONS = { seed: 20270115, numRuns: 50 };
const DATE_FORMAT = 'YYYY-MM-DD';

const timeZoneArbitrary = fc.constantFrom(
  'Europe/London',
  'America/Toronto',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);

/** The dates on which the zones above change their clocks. */
const anchorDateArbitrary = fc.constantFrom(
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-10-31',
);

const tripArbitrary = fc.record({
  daysOfWeek: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  firstDayOffset: fc.integer({ min: -8, max: 1 }),
  dayCount: fc.integer({ min: 0, max: 20 }),
  calls: fc.array(
    fc.record({
      stopId: fc.constantFrom('A', 'B', 'C'),
      legMinutes: fc.integer({ min: 0, max: 1200 }),
    }),
    { minLength: 2, maxLength: 5 },
  ),
});

const caseArbitrary = fc
  .record({
    timeZone: timeZoneArbitrary,
    anchorDate: anchorDateArbitrary,
    offsetSeconds: fc.noBias(fc.integer({ min: -86_400, max: 2 * 86_400 })),
    tripOptions: fc.array(tripArbitrary, { minLength: 6, maxLength: 12 }),
  })
  .map(({ timeZone, anchorDate, offsetSeconds, tripOptions }) => {
    const getDate = (dayOffset: number) =>
      moment.utc(anchorDate).add(dayOffset, 'days').format(DATE_FORMAT);
    const trips = tripOptions.map((options, index) => {
      let minutes = 0;
      return buildTrip({
        id: `T${index}`,
        routeId: `R${index % 2}`,
        daysOfWeek: options.daysOfWeek,
        validFrom: getDate(options.firstDayOffset),
        validTo: getDate(options.firstDayOffset + options.dayCount),
        calls: options.calls.map(({ stopId, legMinutes }) => {
          minutes += legMinutes;
          const minuteText = String(minutes % 60).padStart(2, '0');
          return `${stopId} ${Math.floor(minutes / 60)}:${minuteText}`;
        }),
      });
    });
    return {
      timeZone,
      trips,
      now: Date.parse(anchorDate) + offsetSeconds * 1000,
    };
  });

/** The reference: every stop time on every valid date, with no index or look-back. */
function scanDepartures(trips: FeedTrip[], stopId: string, timeZone: string) {
  const departures: { label: string; scheduled: number }[] = [];
  for (const trip of trips) {
    const day = moment.utc(trip.validFrom);
    for (; day.isSameOrBefore(moment.utc(trip.validTo)); day.add(1, 'day')) {
      const date = day.format(DATE_FORMAT);
      const noon = moment.tz(`${date} 12:00`, timeZone).valueOf();
      for (const stopTime of trip.stopTimes.slice(0, -1)) {
        if (
          stopTime.stopId === stopId &&
          trip.daysOfWeek.includes(day.isoWeekday())
        ) {
          const offsetMs = moment
            .duration(stopTime.scheduledDeparture)
            .asMilliseconds();
          const scheduled = noon - 12 * HOUR_MS + offsetMs;
          const label = `${trip.id} ${date} ${stopTime.sequence} ${scheduled}`;
          departures.push({ label, scheduled });
        }
      }
    }
  }
  return departures.sort((first, second) => first.scheduled - second.scheduled);
}

test('the 3-hour list equals a scan of the feed', () => {
  const property = fc.property(caseArbitrary, ({ timeZone, trips, now }) => {
    const timetable = buildTimetable(buildFeed({ trips, timeZone }));
    for (const stop of timetable.stops) {
      const expectedLabels = scanDepartures(trips, stop.id, timeZone)
        .filter(
          ({ scheduled }) =>
            scheduled > now - MINUTE_MS && scheduled <= now + 3 * HOUR_MS,
        )
        .map(({ label }) => label);

      const board = getDepartureBoard(timetable, stop, NO_LIVE_DEPARTURES, now);

      const labels = board.upcoming.map(
        ({ tripId, call, scheduled }) =>
          `${tripId} ${call?.serviceDate} ${call?.sequence} ${scheduled}`,
      );
      expect(labels.sort()).toEqual(expectedLabels.sort());
    }
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the next departure equals a scan of the feed', () => {
  const property = fc.property(caseArbitrary, ({ timeZone, trips, now }) => {
    const timetable = buildTimetable(buildFeed({ trips, timeZone }));
    for (const stop of timetable.stops) {
      const expected = scanDepartures(trips, stop.id, timeZone).find(
        ({ scheduled }) =>
          scheduled > now - MINUTE_MS && scheduled <= now + 7 * DAY_MS,
      );

      const next = findNextDeparture(timetable, stop, NO_LIVE_DEPARTURES, now);

      expect(next?.scheduled).toBe(expected?.scheduled);
    }
  });
  fc.assert(property, RUN_OPTIONS);
});
