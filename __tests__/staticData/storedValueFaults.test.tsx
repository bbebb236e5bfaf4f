import { screen } from '@testing-library/react-native';
import { getButton } from '../../dev/testing/screenQueries';
import { getDepartureTime, openStopA, readStore } from './staticDataApp';

const UNREADABLE_TEXTS = [
  ['truncated', '{"version":1,"da'],
  ['of another structure', '{"version":1,"data":[null]}'],
  ['of a newer version', '{"version":2,"data":[]}'],
];

const STORED_KEYS = [
  ['userData', 'favorites'],
  ['userData', 'savedTrips'],
  ['cache', 'lastKnownTrips'],
  ['cache', 'locationAnswer'],
  ['cache', 'posts'],
  ['cache', 'readPostIds'],
  ['cache', 'reminderRecords'],
  ['cache', 'replica/favorites'],
  ['cache', 'replica/savedTrips'],
  ['cache', 'stopOrder'],
] as const;

describe.each(UNREADABLE_TEXTS)('a value that is %s', (_, text) => {
  test.each(STORED_KEYS)(
    'at %s/%s changes neither the timetable nor the user data',
    async (storeName, key) => {
      const app = await openStopA();
      app.phone.storage.stores[storeName].set(key, text);
      const timetableValues = readStore(app, 'timetable');
      const userData = readStore(app, 'userData');

      await app.restartApp();
      for (const path of ['favorites', 'news', 'stops/A']) {
        await app.openLink(path);
      }

      expect(getDepartureTime()).toBe('10:00');
      expect(readStore(app, 'timetable')).toEqual(timetableValues);
      expect(readStore(app, 'userData')).toEqual(userData);
    },
  );
});

test('lists the favorites after their stored value is corrupted', async () => {
  const app = await openStopA();
  app.phone.storage.stores.userData.set('favorites', '{"version":1,"da');

  await app.restartApp({ path: 'favorites' });

  expect(screen.getByText('1 of 30')).toBeOnTheScreen();
});

test('keeps a saved trip after its stored value is corrupted', async () => {
  const app = await openStopA();
  app.phone.storage.stores.userData.set('savedTrips', '{"version":1,"da');

  await app.restartApp({ path: 'trips/S1/2027-02-01' });

  expect(getButton('Remove my trip')).toBeOnTheScreen();
});

test('backs up corrupt favorites when a star replaces them', async () => {
  const app = await openStopA();
  app.phone.storage.stores.userData.set('favorites', '{"version":1,"da');
  await app.restartApp({ path: 'stops/A' });

  await app.press(getButton(/from favorites$/i));

  expect(readStore(app, 'userData')['favorites.corrupt.0']).toBe(
    '{"version":1,"da',
  );
});

describe('saving a trip', () => {
  async function saveTrip(app: Awaited<ReturnType<typeof openStopA>>) {
    await app.press(getButton(/^B, scheduled 11:00/));
    await app.press(screen.getByText('I get off here'));
  }

  test('does not overwrite saved trips of a newer version', async () => {
    const app = await openStopA();
    app.phone.storage.stores.userData.set('savedTrips', '{"version":2}');
    await app.restartApp({ path: 'trips/T1/2027-01-15' });

    await saveTrip(app);

    expect(readStore(app, 'userData').savedTrips).toBe('{"version":2}');
  });

  test("keeps its reminder when the route's trips become unreadable offline", async () => {
    const app = await openStopA({ path: 'trips/T1/2027-01-15' });
    await saveTrip(app);
    await app.press(screen.getByRole('radio', { name: '10 minutes before' }));
    const { notifications, storage } = app.phone;
    const pendingNotifications = notifications.listPending();
    storage.stores.timetable.set('generation/1/schedule/R1', '');
    await app.updatePhone({ isOnline: false });

    await app.restartApp();

    expect(pendingNotifications).toHaveLength(1);
    expect(notifications.listPending()).toEqual(pendingNotifications);
  });
});
