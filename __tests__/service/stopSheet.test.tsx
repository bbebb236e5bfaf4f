import { screen } from '@testing-library/react-native';
import { getButton, queryButton } from '../../dev/testing/screenQueries';
import { chooseStop, getStopRow, openService } from './serviceScreen';

test('shows the expected and the scheduled time of a late stop', async () => {
  const app = await openService({ switches: { delaySeconds: 300 } });

  await app.press(getStopRow('B'));

  expect(
    screen.getByLabelText('Arrives 11:05, Scheduled 11:00'),
  ).toBeOnTheScreen();
});

test('says that the time of a cancelled trip does not apply', async () => {
  const app = await openService({ switches: { isCancelled: true } });

  await app.press(getStopRow('B'));

  expect(screen.getByLabelText('Arrives 11:00, Cancelled')).toBeOnTheScreen();
});

test('confirms that a chosen stop is saved', async () => {
  const app = await openService();

  await chooseStop(app, 'B', 'I get off here');

  expect(screen.getByText('Saved to Favorites')).toBeOnTheScreen();
});

test('shares the arrival at a stop of a trip that is not saved', async () => {
  const app = await openService();
  await app.press(getStopRow('B'));

  await app.press(getButton('Share arrival'));

  expect(app.phone.calls.sharedTexts).toEqual([
    expect.stringContaining('Coach R1 is due at B at 11:00 London time'),
  ]);
});

test('has no arrival to share at the first stop', async () => {
  const app = await openService();

  await app.press(getStopRow('A'));

  expect(queryButton('Share arrival')).toBeNull();
});

test('is suggested when the bookmark is pressed with no stop marked', async () => {
  const app = await openService();

  await app.press(getButton('Save as my trip'));

  expect(
    screen.getByText('Tap the stop where you board or get off.'),
  ).toBeOnTheScreen();
});
