import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import type { TripSwitches } from '../../dev/feed-server/switches';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import type { FeedTrip } from '../../dev/fixtures/feedTypes';
import { T1 } from '../../dev/fixtures/sampleTrips';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../../dev/testing/renderApp';
import { getButton, getTab } from '../../dev/testing/screenQueries';
import { HOUR_MS } from '../../src/domain/time/durations';

export const POLL_MS = 15_000;
export const TRIP_PATH = 'trips/T1/2027-01-15';

interface Options extends Partial<RenderAppOptions> {
  trips?: FeedTrip[];
  /** Switches of trip T1. */
  switches?: TripSwitches;
}

/** Opens T1 at 10:30, when it is halfway from A (52, -1) to B (52.1, -1). */
export function openService({
  trips = [T1],
  switches = {},
  ...options
}: Options = {}) {
  return renderApp({
    feed: buildFeed({ trips }),
    path: TRIP_PATH,
    now: '2027-01-15T10:30:00Z',
    ...options,
    prepare(context) {
      context.server.setTripSwitches('T1', switches);
      return options.prepare?.(context);
    },
  });
}

/** Returns T1 with stops S0, S1 and so on, one each hour from 00:00. */
export function buildHourlyTrip(stopCount: number): FeedTrip {
  return buildTrip({
    calls: times(stopCount, index => `S${index} ${index}:00`),
  });
}

export function getStopRow(name: string) {
  return getButton(new RegExp(`^${name}, scheduled`));
}

export function showMap(app: RenderedApp) {
  return app.press(getTab('Map'));
}

/** Leaves the stop's sheet open. */
export async function chooseStop(
  app: RenderedApp,
  name: string,
  option: 'I board here' | 'I get off here',
) {
  await app.press(getStopRow(name));
  await app.press(screen.getByRole('checkbox', { name: option }));
}

/** Replaces the server's trips and refreshes the timetable, as the first foreground after 24 hours does. */
export async function refreshTimetable(app: RenderedApp, trips: FeedTrip[]) {
  app.server.setFeed(buildFeed({ trips }));
  await app.updatePhone({ isForeground: false });
  await app.skipTime(25 * HOUR_MS);
  await app.updatePhone({ isForeground: true });
}
