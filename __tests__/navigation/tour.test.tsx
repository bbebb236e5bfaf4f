import { screen } from '@testing-library/react-native';
import { createPosition } from '../../dev/fakes/phoneState';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { getMarkerElement } from '../../dev/testing/mapQueries';
import { renderApp } from '../../dev/testing/renderApp';
import { getButton, getTab } from '../../dev/testing/screenQueries';

const SCREEN_PATHS = [
  'routes',
  'routes/R1/0',
  'routes/R1/0/timetable',
  'direct-coaches?fromStopId=A&toStopId=C',
  'favorites',
  'more',
  'news',
  'help',
  'about',
];

test("no request, storage write or other app receives the user's position during a full tour", async () => {
  const app = await renderApp({
    feed: buildFeed({ trips: [T1] }),
    phone: { position: createPosition({ lat: 51.987654, lon: -1.023456 }) },
  });

  await app.press(getTab('Nearest'));
  expect(getButton(/^A, route R1, 2\.1 km away/)).toBeOnTheScreen();
  await app.openLink('map');
  await app.press(getMarkerElement('A'));
  await app.openLink('stops/A');
  await app.press(getButton(/to favorites$/i));
  await app.press(getButton(/^Open in Maps/));
  await app.press(getButton(/scheduled 10:00/));
  await app.press(getButton(/^Share/));
  await app.press(getTab('Map'));
  await app.advanceTime(30_000, 15_000);
  await app.press(getTab('List'));
  await app.press(getButton(/^B, scheduled 11:00/));
  await app.press(screen.getByText('I get off here'));
  await app.press(screen.getByRole('radio', { name: '10 minutes before' }));
  for (const path of SCREEN_PATHS) {
    await app.openLink(path);
  }
  await app.updatePhone({ isForeground: false });

  const { storage, calls, notifications } = app.phone;
  expect(
    JSON.stringify([
      app.requests,
      storage.writes,
      calls,
      notifications.listPending(),
    ]),
  ).not.toMatch(/51\.9[89]|-1\.02/);
});
