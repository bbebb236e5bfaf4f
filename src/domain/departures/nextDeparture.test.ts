import { buildFeed } from '../../../dev/fixtures/buildFeed';
import {
  buildLiveDeparture,
  buildLiveResponse,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import type { FeedTrip } from '../../../dev/fixtures/feedTypes';
import { T1 } from '../../../dev/fixtures/sampleTrips';
import type { LiveDeparture } from '../live/model';
import { getStop } from '../timetable/lookup';
import { NO_LIVE_DEPARTURES } from './departureCandidates';
import { findNextDeparture } from './nextDeparture';

function findNext(trip: FeedTrip, time: string, live: LiveDeparture[] = []) {
  const timetable = buildTimetable(buildFeed({ trips: [trip] }));
  return findNextDeparture(
    timetable,
    getStop(timetable, 'B'),
    { ...NO_LIVE_DEPARTURES, response: buildLiveResponse(live, time) },
    parseFridayTime(time),
  );
}

test('skips a cancelled trip', () => {
  const cancelled = buildLiveDeparture({ isCancelled: true });

  expect(findNext(T1, '10:50', [cancelled])?.call?.serviceDate).toBe(
    '2027-01-16',
  );
});

test('returns a late coach after its scheduled time', () => {
  const late = buildLiveDeparture({ expected: parseFridayTime('11:30') });

  expect(findNext(T1, '11:20', [late])?.expected).toBe(
    parseFridayTime('11:30'),
  );
});

test('finds a departure almost 7 days ahead', () => {
  const next = findNext({ ...T1, daysOfWeek: [5] }, '11:05');

  expect(next?.scheduled).toBe(Date.parse('2027-01-22T11:00Z'));
});

test('returns null when the next departure is more than 7 days ahead', () => {
  expect(findNext({ ...T1, validFrom: '2027-01-22' }, '10:55')).toBeNull();
});
