import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';
import { getButton, queryButton } from '../../dev/testing/screenQueries';

const returnTrip = buildTrip({
  id: 'T2',
  directionId: 1,
  calls: ['C 13:00', 'A 15:00'],
});
const feed = buildFeed({ trips: [T1, returnTrip] });
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

/** Jest sends no layout events, and the sheet library subscribes to Back in one. */
function layOutSheet() {
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  screen
    .UNSAFE_getByType(Modal)
    .findAll(node => typeof node.type === 'string' && node.props.onLayout)
    .forEach(node => node.props.onLayout({ nativeEvent: { layout } }));
}

async function openDirectionSheet() {
  const app = await renderApp({ feed, path: 'routes' });
  await app.press(getButton(/^Route R1/));
  await app.perform(layOutSheet);
  return app;
}

test('closes a sheet when its modal receives Back', async () => {
  const app = await openDirectionSheet();

  await app.perform(() =>
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'),
  );
  await app.advanceTime(1000);

  expect(queryButton(/^To A/)).toBeNull();
});

testOnAndroid('leaves a screen that was opened from a sheet', async () => {
  const app = await openDirectionSheet();
  await app.press(getButton(/^To A/));

  await app.perform(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(queryButton('Timetable')).toBeNull();
});
