import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { buildSavedTrip } from '../../dev/fixtures/buildService';
import { N1, T1 } from '../../dev/fixtures/sampleTrips';
import { createPersistentValue } from '../../src/persistence/persistentValue';
import { savedTripsDefinition } from '../../src/persistence/savedTripsDefinition';
import { getButton } from '../../dev/testing/screenQueries';
import { MINUTE_MS } from '../../src/domain/time/durations';
import {
  chooseStop,
  getStopRow,
  openService,
  POLL_MS,
  refreshTimetable,
  TRIP_PATH,
} from './serviceScreen';

const MARKED_PATH = `${TRIP_PATH}?fromSequence=2&toSequence=3`;

function getTripCard() {
  return getButton(/^Coach R1, To /);
}

/** Saves C as the destination and shows Favorites. */
async function saveAndShowFavorites(
  options?: Parameters<typeof openService>[0],
) {
  const app = await openService(options);
  await chooseStop(app, 'C', 'I get off here');
  await app.openLink('favorites');
  return app;
}

describe('on the Service page', () => {
  test('"I board here" counts down to that stop', async () => {
    const app = await openService();
    await chooseStop(app, 'B', 'I board here');
    expect(screen.getByRole('summary')).toHaveAccessibleName(
      /You board at B, 11:00, on time, in 30 min, 1 stop away$/,
    );
  });

  test('marks the stops of the link', async () => {
    await openService({ path: MARKED_PATH });
    expect(getStopRow('B')).toHaveAccessibleName(/From here$/);
    expect(getStopRow('C')).toHaveAccessibleName(/To here$/);
  });

  test('saves both marked stops with one press', async () => {
    const app = await openService({ path: MARKED_PATH });
    await app.press(getButton('Save as my trip'));
    expect(getStopRow('B')).toHaveAccessibleName(/You board here$/);
    expect(getStopRow('C')).toHaveAccessibleName(/Your stop$/);
  });

  test('does not offer to save a cancelled trip', async () => {
    await openService({ path: MARKED_PATH, switches: { isCancelled: true } });
    expect(
      screen.queryByRole('button', { name: 'Save as my trip' }),
    ).toBeNull();
  });

  test('deselecting the only stop removes the trip', async () => {
    const app = await openService();
    await chooseStop(app, 'B', 'I board here');
    await app.press(screen.getByRole('checkbox', { name: 'I board here' }));
    expect(screen.getByText('Trip removed')).toBeOnTheScreen();
  });

  test('Undo restores a removed trip', async () => {
    const app = await openService({ path: MARKED_PATH });
    await app.press(getButton('Save as my trip'));
    await app.press(getButton('Remove my trip'));
    await app.press(getButton('Undo'));
    expect(getStopRow('C')).toHaveAccessibleName(/Your stop$/);
  });

  test('refuses a sixth trip with a message', async () => {
    const trip = buildSavedTrip(T1, { alighting: 2 });
    const trips = times(5, index => ({
      ...trip,
      serviceDate: `2027-01-2${index}`,
    }));
    const app = await openService({
      prepare: ({ phone }) =>
        createPersistentValue(
          phone.storage.stores,
          savedTripsDefinition,
        ).setValue(trips),
    });
    await chooseStop(app, 'B', 'I board here');
    expect(screen.getByText('Saved trips limit reached')).toBeOnTheScreen();
  });

  test('does not offer a destination that would clear the trip at once', async () => {
    const app = await openService({
      trips: [buildTrip({ calls: ['A 10:00', 'B 11:00', 'C 20:00'] })],
      now: '2027-01-15T14:30:00Z',
    });
    await app.press(getStopRow('B'));
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('I board here');
  });

  test.each([
    ['of a newer version', '{"version":2,"data":[]}', 'savedTrips'],
    ['that is corrupt', '{"version":1,"data":[{', 'savedTrips.corrupt.0'],
  ])('saving a trip preserves a stored value %s', async (_, text, key) => {
    const app = await openService({
      prepare: ({ phone }) =>
        phone.storage.stores.userData.set('savedTrips', text),
    });
    await chooseStop(app, 'B', 'I board here');
    expect(app.phone.storage.stores.userData.getString(key)).toBe(text);
  });

  test('reports a failed write', async () => {
    const app = await openService();
    app.phone.storage.failWritesAfter(0);
    await chooseStop(app, 'B', 'I board here');
    expect(screen.getByText("Couldn't save that change")).toBeOnTheScreen();
  });
});

describe('in Favorites', () => {
  test('the card opens the Service page', async () => {
    const app = await saveAndShowFavorites();
    await app.press(getTripCard());
    expect(getStopRow('C')).toHaveAccessibleName(/Your stop$/);
  });

  test('the countdown continues offline after a restart, as an estimate', async () => {
    const app = await saveAndShowFavorites({ switches: { delaySeconds: 300 } });
    await app.updatePhone({ isOnline: false });
    await app.skipTime(65 * MINUTE_MS);
    await app.restartApp({ path: 'favorites' });
    expect(getTripCard()).toHaveAccessibleName(
      /Your stop C, 12:05, estimate, in 30 min, 1 stop to go, Last known: 5 min late at 10:30$/,
    );
  });

  test('the card shows without a cached timetable', async () => {
    const app = await saveAndShowFavorites();
    await app.updatePhone({ isOnline: false });
    const { timetable } = app.phone.storage.stores;
    timetable.getAllKeys().forEach(key => timetable.remove(key));
    await app.restartApp({ path: 'favorites' });
    expect(getTripCard()).toHaveAccessibleName(
      /Your stop C, 12:00, estimate, in 1 h 30 min/,
    );
  });

  test('the card says that the trip is cancelled', async () => {
    const app = await saveAndShowFavorites();
    app.server.setTripSwitches('T1', { isCancelled: true });
    await app.advanceTime(POLL_MS);
    expect(screen.getByText('This coach is cancelled')).toBeOnTheScreen();
  });

  test('the card says that the trip has left the timetable', async () => {
    const app = await saveAndShowFavorites({ now: '2027-01-14T08:00:00Z' });
    await refreshTimetable(app, [N1]);
    expect(screen.getByText('No longer in the timetable')).toBeOnTheScreen();
  });

  test('the trip clears itself 3 hours after its arrival', async () => {
    const app = await saveAndShowFavorites();
    await app.skipTime(270 * MINUTE_MS);
    await app.advanceTime(5000);
    expect(screen.queryByText('My trip')).toBeNull();
  });

  test('a trip of over 48 hours is still counted down on its third day', async () => {
    const trips = [buildTrip({ calls: ['A 10:00', 'B 40:00', 'C 79:10'] })];
    const app = await saveAndShowFavorites({ trips });
    await app.skipTime(68 * 60 * MINUTE_MS);
    await app.restartApp({ path: 'favorites' });
    expect(getTripCard()).toHaveAccessibleName(
      /Your stop C, 07:10, on time, in 40 min, 1 stop to go$/,
    );
  });
});
