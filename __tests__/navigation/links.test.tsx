import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';
import {
  createTripUrl,
  LINK_PREFIX,
} from '../../src/domain/links/createTripUrl';

const feed = buildFeed({ trips: [T1] });

const TAB_PATHS = [
  ['stops', 'Stops'],
  ['routes', 'Routes'],
  ['map', 'Map'],
  ['favorites', 'Favorites'],
  ['more', 'More'],
];

const SCREEN_PATHS = [
  ['stops/A', 'Stop'],
  ['routes/R1/0', 'Route'],
  ['routes/R1/0/timetable', 'Timetable'],
  ['trips/T1/2027-01-15', 'Service'],
  ['direct-coaches', 'Direct coaches'],
  ['news', 'News'],
  ['help', 'Help'],
  ['about', 'About'],
];

const getSelectedTab = name =>
  screen.getByRole('tab', { name, selected: true });
const getTitle = name => screen.getAllByRole('heading', { name })[0];

async function launchWithLink(path) {
  return renderApp({ feed, path });
}

async function openLinkWhileRunning(path) {
  const app = await renderApp({ feed });
  await app.openLink(path);
  return app;
}

describe.each([
  ['a cold start', launchWithLink],
  ['a warm start', openLinkWhileRunning],
])('on %s', (_start, openPath) => {
  test.each(TAB_PATHS)('%s selects the %s tab', async (path, name) => {
    await openPath(path);
    expect(getSelectedTab(name)).toBeOnTheScreen();
  });

  test.each(SCREEN_PATHS)(
    '%s opens %s, and Back returns to the tabs',
    async (path, title) => {
      const app = await openPath(path);
      expect(getTitle(title)).toBeOnTheScreen();
      expect(screen.queryByText(/not found/)).toBeNull();
      await app.press(screen.getByRole('button', { name: 'Back' }));
      expect(getSelectedTab('Stops')).toBeOnTheScreen();
    },
  );
});

test.each([
  ['nowhere', 'Page not found'],
  ['stops/%', 'Page not found'],
  ['stops/Z', 'Stop not found'],
  ['routes/R9/0', 'Route not found'],
  ['routes/R1/x/timetable', 'Route not found'],
  ['routes/R1/0/timetable?date=9999-12-31', 'Page not found'],
  ['routes/R1/0/timetable?date=0000-01-01', 'Page not found'],
  ['trips/T9/2027-01-15', 'Trip not found'],
  ['trips/T1/2027-02-30', 'Trip not found'],
])('%s shows "%s" with a way back', async (path, title) => {
  const app = await launchWithLink(path);
  expect(screen.getByText(title)).toBeOnTheScreen();
  await app.press(screen.getByRole('button', { name: 'Go back' }));
  expect(getSelectedTab('Stops')).toBeOnTheScreen();
});

test('opens the link of a trip whose id contains punctuation', async () => {
  const tripId = '[A]#1:2~3/4%';
  const url = createTripUrl({ tripId, serviceDate: '2027-01-15' });
  await renderApp({
    feed: buildFeed({
      trips: [buildTrip({ id: tripId, calls: ['A 10:00', 'B 11:00'] })],
    }),
    path: url.slice(LINK_PREFIX.length),
  });
  expect(screen.getByText('To B')).toBeOnTheScreen();
});

test('leaves a detail screen when a link selects a tab', async () => {
  const app = await launchWithLink('help');
  await app.openLink('favorites');
  expect(
    screen.queryByText('Live times', { includeHiddenElements: true }),
  ).toBeNull();
  expect(
    screen.getAllByRole('tab', {
      name: 'Favorites',
      includeHiddenElements: true,
    }),
  ).toHaveLength(1);
});
