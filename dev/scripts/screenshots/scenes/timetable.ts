import { buildFeed } from '../../../fixtures/buildFeed';
import { buildTrip } from '../../../fixtures/buildRecords';
import type { Scene } from '../scene';
import { suspendTimeouts } from '../suspendTimeouts';

const AFTER_MIDNIGHT_FEED = buildFeed({
  trips: [buildTrip({ daysOfWeek: [4], calls: ['Leeds 24:15', 'York 25:00'] })],
});

export const scenes: Scene[] = [
  {
    name: 'timetable-today',
    arrange: ({ preview }) => preview.open('routes/10-v3/0/timetable'),
  },
  {
    name: 'timetable-scrolled',
    async arrange({ preview, page }) {
      await preview.open('routes/N5-v6/0/timetable');
      await page
        .getByText('Tap a column to follow it')
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'timetable-no-services',
    async arrange({ preview, page }) {
      await preview.open('routes/31-v1/0/timetable');
      await page.getByRole('tab', { name: /^Sunday/ }).click();
      await page.getByText('No services on this day').waitFor();
    },
  },
  {
    name: 'timetable-earlier-service',
    feed: AFTER_MIDNIGHT_FEED,
    arrange: ({ preview }) => preview.open('routes/R1/0/timetable'),
  },
  {
    name: 'timetable-earlier-service-banner',
    feed: buildFeed({
      trips: [
        buildTrip({ calls: ['Leeds 18:00', 'York 18:45'] }),
        buildTrip({ id: 'T2', calls: ['Leeds 24:15', 'York 25:00'] }),
      ],
    }),
    arrange: ({ preview }) => preview.open('routes/R1/0/timetable'),
  },
  {
    name: 'timetable-out-of-date',
    feed: AFTER_MIDNIGHT_FEED,
    now: '2028-02-01T09:41:00Z',
    arrange: ({ preview }) => preview.open('routes/R1/0/timetable'),
  },
  {
    name: 'timetable-loading',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      preview.server.setSwitches({ trips: { isHanging: true } });
      await preview.open('routes/10-v3/0/timetable');
      await page
        .getByRole('progressbar', { name: 'Loading timetable' })
        .waitFor();
    },
  },
];
