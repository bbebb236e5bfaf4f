import { buildFeed } from '../../dev/fixtures/buildFeed';
import type { FeedTrip } from '../../dev/fixtures/feedTypes';
import { renderApp } from '../../dev/testing/renderApp';

export const TIMETABLE_PATH = 'routes/R1/0/timetable';

/** Opens the timetable of direction 0 of the default route. */
export function renderTimetable(trips: FeedTrip[], now?: string) {
  return renderApp({ feed: buildFeed({ trips }), now, path: TIMETABLE_PATH });
}
