import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';
import { getButton } from '../../dev/testing/screenQueries';
import {
  getWebViewGoBackCount,
  getWebViewProps,
} from '../../dev/testing/TestWebView';

const OLDER_POST = {
  id: 'p1',
  text: 'Post: see example.org/changes',
  createdAt: '2027-01-14T17:05:00Z',
  url: null,
};
const NEWER_POST = {
  id: 'p2',
  text: 'Post: roadworks',
  createdAt: '2027-01-15T09:25:00Z',
  url: 'https://social.example/@operator/2',
};

const failPosts = ({ server }) =>
  server.setSwitches({ posts: { errorStatus: 500 } });

function renderNews({ posts = [OLDER_POST, NEWER_POST], ...options } = {}) {
  return renderApp({
    feed: buildFeed({ trips: [T1], posts }),
    path: 'news',
    ...options,
  });
}

async function renderBrowser() {
  const app = await renderNews();
  await app.press(screen.getByRole('link', { name: 'More at social.example' }));
  return app;
}

test('lists posts newest first', async () => {
  await renderNews();
  const [first, second] = screen.getAllByText(/^Post: /);
  expect(first).toHaveTextContent('Post: roadworks');
  expect(second).toHaveTextContent('Post: see example.org/changes');
});

test('acceptance 12: a social feed error shows Retry, and cached posts remain', async () => {
  const app = await renderNews();
  failPosts(app);
  await app.restartApp({ path: 'news' });
  expect(screen.getByText("Couldn't load the latest news")).toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
  expect(screen.getByText('Post: roadworks')).toBeOnTheScreen();
});

test('loads the posts on Retry after a first error', async () => {
  const app = await renderNews({ prepare: failPosts });
  app.server.resetSwitches();
  await app.press(getButton('Retry'));
  expect(screen.getByText('Post: roadworks')).toBeOnTheScreen();
});

test("keeps the cached posts when a captive portal's HTML arrives", async () => {
  const app = await renderNews();
  app.server.setSwitches({ posts: { isCaptivePortal: true } });
  await app.restartApp({ path: 'news' });
  expect(screen.getByText('Post: roadworks')).toBeOnTheScreen();
});

test('shows the cached posts offline', async () => {
  const app = await renderNews();
  await app.updatePhone({ isOnline: false });
  await app.restartApp({ path: 'news' });
  expect(screen.getByText('Offline – saved news')).toBeOnTheScreen();
  expect(screen.getByText('Post: roadworks')).toBeOnTheScreen();
});

test('says so when the operator has no posts', async () => {
  await renderNews({ posts: [] });
  expect(screen.getByText('No news right now')).toBeOnTheScreen();
});

test('counts on More only the posts that arrived since News was read', async () => {
  const app = await renderNews({ posts: [OLDER_POST] });
  app.server.setSwitches({ addedPosts: [NEWER_POST] });
  await app.restartApp({ path: 'more' });
  expect(getButton('News, 1 new')).toBeOnTheScreen();
});

test('opens a link in the text in the in-app browser', async () => {
  const app = await renderNews();
  await app.press(screen.getByRole('link', { name: 'example.org/changes' }));
  expect(getWebViewProps().url).toBe('https://example.org/changes');
});

test("titles the browser with the page's host name", async () => {
  await renderBrowser();
  expect(
    screen.getByRole('heading', { name: 'social.example' }),
  ).toBeOnTheScreen();
});

test("shows the page's loading progress", async () => {
  const app = await renderBrowser();
  await app.perform(() => getWebViewProps().onProgress(0.4));
  expect(
    screen.getByRole('progressbar', { name: 'Loading page' }),
  ).toHaveAccessibilityValue({ now: 40 });
});

test('goes back inside the browser while it has history', async () => {
  const app = await renderBrowser();
  await app.perform(() =>
    getWebViewProps().onNavigate({
      url: 'https://example.org/next',
      canGoBack: true,
    }),
  );
  await app.press(getButton('Back'));
  expect(getWebViewGoBackCount()).toBe(1);
});

test('retries the page that failed', async () => {
  const app = await renderBrowser();
  await app.perform(() =>
    getWebViewProps().onNavigate({
      url: 'https://example.org/next',
      canGoBack: true,
    }),
  );
  await app.perform(() => getWebViewProps().onError());
  await app.press(getButton('Retry'));
  expect(getWebViewProps().url).toBe('https://example.org/next');
});

test('returns to News on Close', async () => {
  const app = await renderBrowser();
  await app.press(getButton('Close'));
  expect(screen.getByRole('heading', { name: 'News' })).toBeOnTheScreen();
});

test('answers Retry while offline without cached posts', async () => {
  const app = await renderNews({ phone: { isOnline: false } });
  await app.press(getButton('Retry'));
  expect(screen.getByText("You're still offline")).toBeOnTheScreen();
});
