import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';
import { getButton } from '../../dev/testing/screenQueries';

const feed = buildFeed({ trips: [T1] });

test('reveals a help section when its title is pressed', async () => {
  const app = await renderApp({ feed, path: 'help' });
  expect(screen.queryByText(/marker turns grey/)).toBeNull();
  await app.press(getButton('Live times'));
  expect(screen.getByText(/marker turns grey/)).toBeOnTheScreen();
});

test('shows when the timetable was last updated', async () => {
  const app = await renderApp({ feed, path: 'about' });
  await app.skipTime(2 * 3_600_000);
  await app.restartApp({ path: 'about' });
  expect(screen.getByText('Today, 09:50')).toBeOnTheScreen();
});

test('refreshes a timetable that is not stale on request', async () => {
  const app = await renderApp({ feed, path: 'about' });
  app.server.setFeed(buildFeed({ trips: [T1], stops: [{ id: 'D' }] }));
  await app.press(getButton('Refresh timetable'));
  expect(screen.getByText('4 stops, 1 route')).toBeOnTheScreen();
});

test('reports a failed refresh', async () => {
  const app = await renderApp({ feed, path: 'about' });
  app.server.setSwitches({ trips: { errorStatus: 500 } });
  await app.press(getButton('Refresh timetable'));
  expect(screen.getByText("Couldn't update the timetable")).toBeOnTheScreen();
});

test('shows the count of skipped records', async () => {
  const stops = [...feed.stops, { id: 'NoCoordinates' }];
  await renderApp({ feed: { ...feed, stops }, path: 'about' });
  expect(screen.getByText('1 record with errors')).toBeOnTheScreen();
});

test('shows no skipped count for a clean feed', async () => {
  await renderApp({ feed, path: 'about' });
  expect(screen.queryByText('Skipped')).toBeNull();
});

test('opens the licences', async () => {
  const app = await renderApp({ feed, path: 'about' });
  await app.press(getButton(/^Licences/));
  expect(
    screen.getByRole('heading', { name: 'SIL Open Font License 1.1' }),
  ).toBeOnTheScreen();
});
