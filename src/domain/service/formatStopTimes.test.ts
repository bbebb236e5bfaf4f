import { parseFridayTime } from '../../../dev/fixtures/buildLiveData';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildService } from '../../../dev/fixtures/buildService';
import { formatStopTimes } from './formatStopTimes';
import { listStopTimes } from './stopTimes';

const { instance } = buildService(
  buildTrip({ calls: ['A 10:00', 'B 11:00/11:15', 'C 12:00'] }),
);
const predictions = [
  { arrival: null, departure: null },
  { arrival: parseFridayTime('11:05'), departure: parseFridayTime('11:15') },
];

test.each([
  [0, 'Leaves 10:00'],
  [1, 'Arrives 11:05 (scheduled 11:00)\nLeaves 11:15'],
  [2, 'Arrives 12:00'],
])('formats stop index %d as %j', (stopIndex, text) => {
  const stopTimes = listStopTimes(instance, predictions, 0);
  expect(formatStopTimes(stopTimes, stopIndex, 'Europe/London')).toBe(text);
});
