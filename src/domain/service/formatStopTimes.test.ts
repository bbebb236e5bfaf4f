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

const stopTimes = listStopTimes(instance, predictions, 0);

test('has only a departure at the first stop', () => {
  expect(formatStopTimes(stopTimes, 0, 'Europe/London')).toEqual([
    { label: 'Leaves', clockTime: '10:00', scheduledClockTime: null },
  ]);
});

test('has both calls at a long stop, with the scheduled time of the late one', () => {
  expect(formatStopTimes(stopTimes, 1, 'Europe/London')).toEqual([
    { label: 'Arrives', clockTime: '11:05', scheduledClockTime: '11:00' },
    { label: 'Leaves', clockTime: '11:15', scheduledClockTime: null },
  ]);
});

test('has only an arrival at the last stop', () => {
  expect(formatStopTimes(stopTimes, 2, 'Europe/London')).toEqual([
    { label: 'Arrives', clockTime: '12:00', scheduledClockTime: null },
  ]);
});
