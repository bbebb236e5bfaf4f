import {
  buildLiveResponse,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import { isObservedLater, isResponseCurrent } from './liveResponse';

const response = buildLiveResponse(null, '10:30');

test.each([
  ['10:35:00', true],
  ['10:35:01', false],
])('at %s a 10:30 response is current: %s', (time, isCurrent) => {
  expect(isResponseCurrent(response, parseFridayTime(time), true)).toBe(
    isCurrent,
  );
});

test('no response is current while offline', () => {
  expect(isResponseCurrent(response, parseFridayTime('10:30'), false)).toBe(
    false,
  );
});

test('a response from before the clock was set back does not block later ones', () => {
  const next = buildLiveResponse(null, '09:30');

  expect(isObservedLater(response, next, parseFridayTime('09:30'))).toBe(false);
});
