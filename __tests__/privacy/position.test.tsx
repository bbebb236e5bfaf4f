import { screen } from '@testing-library/react-native';
import { createPosition } from '../../dev/fakes/phoneState';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { getMapCamera, getMarkerElement } from '../../dev/testing/mapQueries';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import { getButton, getTab } from '../../dev/testing/screenQueries';
import { getWebViewProps } from '../../dev/testing/TestWebView';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { chooseStop } from '../service/serviceScreen';

/** The stops are at latitudes 52, 52.1 and 52.2, and longitude -1. */
const POSITION = { lat: 52.093718, lon: -1.012846 };
/** Matches either coordinate from two decimals on, and its digits alone. */
const POSITION_PATTERN = /52\.09|1\.01|093718|012846/;

const POST = {
  id: 'p1',
  text: 'Roadworks',
  createdAt: '2027-01-15T09:25:00Z',
  url: 'https://social.example/1',
};

async function visitStopsAndMap(app: RenderedApp) {
  await app.press(getTab('Nearest'));
  expect(screen.getByText('1.1 km')).toBeOnTheScreen();
  await app.changeText(screen.getByRole('searchbox'), 'B');
  await app.press(getTab('Map'));
  const { south, north } = getMapCamera();
  expect((south + north) / 2).toBeCloseTo(POSITION.lat, 6);
  await app.press(getButton('Recentre map'));
  await app.press(getMarkerElement('B'));
}

async function visitStopAndService(app: RenderedApp) {
  await app.openLink('stops/B');
  await app.press(getButton('Add B to favorites'));
  await app.press(getButton('Open in Maps'));
  await app.press(getTab('Arrivals'));
  await app.press(getButton(/^Route R1 from A/));
  await app.press(getButton('Share this trip'));
  await chooseStop(app, 'C', 'I get off here');
  await app.press(screen.getByRole('radio', { name: '10 minutes before' }));
  await app.press(getButton('Close'));
  await app.press(getTab('Map'));
  await app.advanceTime(MINUTE_MS, 15_000);
}

async function visitOtherScreens(app: RenderedApp) {
  for (const path of [
    'routes',
    'routes/R1/0',
    'routes/R1/0/timetable',
    'direct-coaches?fromStopId=A&toStopId=C',
    'favorites',
    'more',
    'help',
    'about',
    'news',
  ]) {
    await app.openLink(path);
  }
  await app.press(screen.getByRole('link', { name: /social\.example/ }));
}

test("no request, storage write, notification or hand-off of a full tour contains the user's position", async () => {
  const app = await renderApp({
    feed: buildFeed({ trips: [T1], posts: [POST] }),
    phone: { position: createPosition(POSITION) },
  });
  const { adapters, calls, storage } = app.phone;
  const scheduleNotification = jest.spyOn(
    adapters.notifications,
    'scheduleNotification',
  );

  await visitStopsAndMap(app);
  await visitStopAndService(app);
  await visitOtherScreens(app);
  const browserUrl = getWebViewProps().url;
  await app.updatePhone({ isForeground: false });
  await app.updatePhone({ isForeground: true });
  await app.restartApp();

  const outputs = {
    requests: app.requests,
    storageWrites: storage.writes,
    notifications: scheduleNotification.mock.calls,
    sharedTexts: calls.sharedTexts,
    openedMaps: calls.openedMaps,
    browserUrls: [browserUrl],
  };
  for (const records of Object.values(outputs)) {
    expect(records).not.toHaveLength(0);
    expect(JSON.stringify(records)).not.toMatch(POSITION_PATTERN);
  }
});
