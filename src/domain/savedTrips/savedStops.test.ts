import { buildFeed } from '../../../dev/fixtures/buildFeed';
import { parseFridayTime } from '../../../dev/fixtures/buildLiveData';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import {
  buildSavedTrip,
  buildService,
} from '../../../dev/fixtures/buildService';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import { L1, T1 } from '../../../dev/fixtures/sampleTrips';
import {
  createSavedTrip,
  findSavedStopIndexes,
  refreshSavedTrip,
} from './savedStops';
import { setReminder } from './savedTrip';

const reminder = { leadMinutes: 10, createdAt: 0 };
const savedTrip = setReminder(
  buildSavedTrip(T1, { alighting: 1 }),
  'alighting',
  reminder,
);

function refreshWithCalls(calls: string[], id = 'T1') {
  const timetable = buildTimetable(
    buildFeed({ trips: [buildTrip({ id, calls })] }),
  );
  return refreshSavedTrip(timetable, savedTrip);
}

test('finds a saved stop after another is inserted before it', () => {
  const { instance } = buildService(
    buildTrip({ calls: ['A 10:00', 'X 10:30', 'B 11:10', 'C 12:00'] }),
  );
  expect(findSavedStopIndexes(instance, savedTrip).alighting).toBe(2);
});

test('finds the visit of a loop with the nearest scheduled time', () => {
  const { instance } = buildService(
    buildTrip({ calls: ['A 10:00', 'B 10:25', 'C 10:45', 'B 11:05'] }),
  );
  expect(
    findSavedStopIndexes(instance, buildSavedTrip(L1, { alighting: 3 }))
      .alighting,
  ).toBe(3);
});

test('a refresh updates the saved time and keeps the reminder', () => {
  expect(refreshWithCalls(['A 10:00', 'B 11:10']).alighting).toMatchObject({
    scheduled: parseFridayTime('11:10'),
    reminder,
  });
});

test('a refresh keeps a stop at which the trip no longer calls', () => {
  expect(refreshWithCalls(['A 10:00', 'C 12:00']).alighting).toEqual(
    savedTrip.alighting,
  );
});

test('a refresh keeps a trip that the timetable lacks', () => {
  expect(refreshWithCalls(['A 10:00', 'B 11:10'], 'T2')).toBe(savedTrip);
});

test('choosing another stop clears its reminder', () => {
  const trip = createSavedTrip(
    buildService(T1),
    { boarding: null, alighting: 2 },
    savedTrip,
  );
  expect(trip.alighting?.reminder).toBeNull();
});
