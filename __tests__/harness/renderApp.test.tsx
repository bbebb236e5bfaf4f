import { screen } from '@testing-library/react-native';
import type { Feed } from '../../dev/fixtures/feedTypes';
import { renderApp } from '../../dev/testing/renderApp';

const feed: Feed = {
  timeZone: 'Europe/London',
  stops: [],
  routes: [],
  trips: [],
};

test('launches the app without moving the clock', async () => {
  await renderApp({ feed, now: '2027-01-15T09:50:00Z' });

  expect(screen.root).toBeOnTheScreen();
  expect(new Date().toISOString()).toBe('2027-01-15T09:50:00.000Z');
});

test('completes a request within the action that starts it', async () => {
  const app = await renderApp({ feed });
  const onResponse = jest.fn();

  await app.perform(() => {
    fetch(`${app.server.socialFeedUrl}/posts`).then(onResponse);
  });

  expect(onResponse).toHaveBeenCalledTimes(1);
});

test('holds a delayed response until the clock reaches its latency', async () => {
  const app = await renderApp({ feed });
  const onResponse = jest.fn();
  app.server.setSwitches({ posts: { latencyMs: 5000 } });
  await app.perform(() => {
    fetch(`${app.server.socialFeedUrl}/posts`).then(onResponse);
  });

  await app.advanceTime(4999);
  expect(onResponse).not.toHaveBeenCalled();
  await app.advanceTime(1);
  expect(onResponse).toHaveBeenCalledTimes(1);
});

test('runs a zero-delay timer that the last timer of a step sets', async () => {
  const app = await renderApp({ feed });
  const onTimeout = jest.fn();
  setTimeout(() => setTimeout(onTimeout, 0), 1000);

  await app.advanceTime(1000);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('rejects a request while the phone is offline', async () => {
  const app = await renderApp({ feed, phone: { isOnline: false } });

  await expect(fetch(app.server.url)).rejects.toThrow('Network request failed');
});

test('keeps stored values across a restart', async () => {
  const app = await renderApp({ feed });
  app.phone.storage.stores.userData.set('key', 'value');

  await app.restartApp();

  expect(app.phone.adapters.stores.userData.getString('key')).toBe('value');
});

test('keeps the clock across a restart', async () => {
  const app = await renderApp({ feed, now: '2027-01-15T09:50:00Z' });
  await app.skipTime(60_000);

  await app.restartApp();

  expect(new Date().toISOString()).toBe('2027-01-15T09:51:00.000Z');
});
