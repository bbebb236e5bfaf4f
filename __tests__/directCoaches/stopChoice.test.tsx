import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import { getButton, getHeading } from '../../dev/testing/screenQueries';

const feed = buildFeed({ trips: [T1] });

async function chooseStop(
  app: RenderedApp,
  field: 'From' | 'To',
  stopName: string,
) {
  await app.press(getButton(new RegExp(`^${field}, `)));
  await app.press(getButton(`${stopName}, route R1`));
}

test('finds a coach from the Routes tab, offline', async () => {
  const app = await renderApp({ feed, path: 'routes' });
  await app.updatePhone({ isOnline: false });
  await app.press(getButton(/^Find a direct coach/));

  await chooseStop(app, 'From', 'A');
  await app.press(getButton('C, route R1'));

  expect(
    getButton(
      'Route R1, leaves 10:00, arrives 12:00, 2 h, 1 stop between · Last coach',
    ),
  ).toBeOnTheScreen();
});

test('keeps From when the To list that follows it is closed', async () => {
  const app = await renderApp({ feed, path: 'direct-coaches' });
  await chooseStop(app, 'From', 'A');

  await app.press(getButton('Back'));

  expect(getButton('From, A')).toBeOnTheScreen();
});

test('offers only the reachable stops as To', async () => {
  const app = await renderApp({ feed, path: 'direct-coaches?fromStopId=B' });

  await app.press(getButton('To, Choose a stop'));

  expect(getButton(/, route R1$/)).toHaveAccessibleName('C, route R1');
});

test('asks for From first when To is pressed without it', async () => {
  const app = await renderApp({ feed, path: 'direct-coaches' });

  await app.press(getButton('To, Choose a stop'));

  expect(getHeading('Travel from')).toBeOnTheScreen();
});

test('keeps To when the new From reaches it', async () => {
  const app = await renderApp({
    feed,
    path: 'direct-coaches?fromStopId=A&toStopId=C',
  });

  await chooseStop(app, 'From', 'B');

  expect(getButton('To, C')).toBeOnTheScreen();
});

test('asks for To again when the new From does not reach it', async () => {
  const app = await renderApp({
    feed,
    path: 'direct-coaches?fromStopId=A&toStopId=B',
  });

  await chooseStop(app, 'From', 'C');

  expect(getHeading('Travel to')).toBeOnTheScreen();
});

test('explains a From stop that no coach leaves', async () => {
  const app = await renderApp({ feed, path: 'direct-coaches?fromStopId=C' });

  await app.press(getButton('To, Choose a stop'));

  expect(screen.getByText('No coach leaves from this stop')).toBeOnTheScreen();
});

test('lists the coaches back after a swap', async () => {
  const returnTrip = buildTrip({
    id: 'T2',
    directionId: 1,
    calls: ['C 13:00', 'A 15:00'],
  });
  const app = await renderApp({
    feed: buildFeed({ trips: [T1, returnTrip] }),
    path: 'direct-coaches?fromStopId=A&toStopId=C',
  });

  await app.press(getButton('Swap From and To'));

  expect(getButton(/leaves 13:00, arrives 15:00/)).toBeOnTheScreen();
});

test('shows "Stop not found" for a link with an unknown stop', async () => {
  await renderApp({ feed, path: 'direct-coaches?fromStopId=X' });

  expect(screen.getByText('Stop not found')).toBeOnTheScreen();
});
