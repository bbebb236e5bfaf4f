import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';

function CrashingMapView() {
  throw new Error('Injected render failure');
}

test('recovers at the tabs from a crash on the screen of the launch link', async () => {
  const app = await renderApp({
    feed: buildFeed({ trips: [T1] }),
    path: 'stops/A',
    prepare: ({ phone }) =>
      Object.assign(phone.adapters, { MapView: CrashingMapView }),
  });
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockClear();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await app.press(screen.getByRole('button', { name: 'Start again' }));
  expect(
    screen.getByRole('tab', { name: 'Stops', selected: true }),
  ).toBeOnTheScreen();
});
