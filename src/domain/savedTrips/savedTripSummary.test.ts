import { parseFridayTime } from '../../../dev/fixtures/buildLiveData';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import {
  buildLastKnownData,
  buildSavedTrip,
  buildService,
  NO_LIVE_DATA,
} from '../../../dev/fixtures/buildService';
import { T1 } from '../../../dev/fixtures/sampleTrips';
import { getTripProgress } from '../service/tripProgress';
import { getSavedTripSummary, getStoredSummary } from './savedTripSummary';

const trip = buildSavedTrip(T1, { boarding: 1, alighting: 2 });

test('says that the trip no longer calls at a saved stop', () => {
  const service = buildService(buildTrip({ calls: ['A 10:00', 'C 12:00'] }));
  const now = parseFridayTime('09:00');
  const progress = getTripProgress(service, NO_LIVE_DATA, now);
  expect(getSavedTripSummary(service, progress, trip, now).warning).toBe(
    'This coach no longer calls at B',
  );
});

test.each([
  ['11:04', 'B', 'in 1 min'],
  ['11:06', 'C', 'in 59 min'],
  ['12:06', 'C', 'Should have arrived'],
])(
  'without a timetable and 5 minutes late, at %s shows %s: "%s"',
  (time, targetName, countdown) => {
    const { lastKnown } = buildLastKnownData(5);
    expect(
      getStoredSummary(trip, lastKnown, parseFridayTime(time), 'Europe/London'),
    ).toMatchObject({
      targetName,
      countdown,
    });
  },
);
