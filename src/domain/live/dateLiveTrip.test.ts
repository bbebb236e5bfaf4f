import {
  buildLiveResponse,
  buildLiveTrip,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import { dateLiveTrip } from './dateLiveTrip';

test.each([
  ['a correct clock', '10:29:40', '10:30:00', '10:29:40'],
  ['a clock that is 6 minutes fast', '10:23:40', '10:24:00', '10:29:40'],
  ['a clock that is 6 minutes slow', '10:35:40', '10:36:00', '10:30:00'],
  ['a latency of 60 s', '10:28:40', '10:29:00', '10:28:40'],
  ['a Date header far from fetchedAt', '10:20:00', '09:00:00', '10:20:00'],
])(
  'with %s, at 10:30 dates fetchedAt %s and server time %s at %s',
  (_, fetchedAt, serverTime, observedAt) => {
    const liveTrip = buildLiveTrip({ fetchedAt: parseFridayTime(fetchedAt) });

    const response = dateLiveTrip(
      buildLiveResponse(liveTrip, '10:30'),
      parseFridayTime(serverTime),
    );

    expect(response.observedAt).toBe(parseFridayTime(observedAt));
  },
);
