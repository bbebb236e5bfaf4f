import {
  buildLiveResponse,
  buildLiveTrip,
  buildPrediction,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import { isTripDataMissing, selectLiveBanner } from './liveBanner';

test.each([
  [{ isOnline: false, hasError: true, isLiveDataMissing: true }, 'offline'],
  [{ isOnline: true, hasError: true, isLiveDataMissing: true }, 'error'],
  [{ isOnline: true, hasError: false, isLiveDataMissing: true }, 'noLiveData'],
  [{ isOnline: true, hasError: false, isLiveDataMissing: false }, null],
])('selects for %j the banner %s', (conditions, banner) => {
  expect(selectLiveBanner(conditions)).toBe(banner);
});

const predictedTrip = buildLiveTrip({
  expected: [buildPrediction('B', '11:00')],
});

test.each([
  ['a 404', null, true],
  ['a trip without a vehicle or predictions', buildLiveTrip(), true],
  ['a trip with a prediction', predictedTrip, false],
  ['a cancelled trip', buildLiveTrip({ status: 'cancelled' }), false],
])('decides whether %s lacks live data', (_, data, isMissing) => {
  expect(isTripDataMissing(buildLiveResponse(data, '10:30'))).toBe(isMissing);
});

test('treats a response that arrived stale as missing data', () => {
  const response = {
    ...buildLiveResponse(predictedTrip, '10:30'),
    receivedAt: parseFridayTime('10:36'),
  };

  expect(isTripDataMissing(response)).toBe(true);
});
