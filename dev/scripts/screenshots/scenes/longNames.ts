import { buildFeed } from '../../../fixtures/buildFeed';
import { buildTrip } from '../../../fixtures/buildRecords';
import type { Scene } from '../scene';

/** One trip of over 48 hours, with a long code and stop names of up to 45 characters. */
const feed = buildFeed({
  stops: [
    { id: 'A', name: 'Aberystwyth University, Penglais Campus North' },
    { id: 'B', name: 'Wolverhampton Interchange, Coach Stand Twelve' },
    { id: 'C', name: 'Newcastle upon Tyne, St James’ Boulevard East' },
  ],
  routes: [
    {
      code: 'Northern Night Express',
      name: 'Aberystwyth > Wolverhampton > Newcastle upon Tyne',
    },
  ],
  trips: [buildTrip({ calls: ['A 09:00', 'B 23:30/24:15', 'C 59:10'] })],
});

export const scenes: Scene[] = [
  {
    name: 'service-long-names',
    feed,
    arrange: ({ preview }) => preview.open('trips/T1/2027-01-15?toSequence=2'),
  },
  {
    name: 'route-stops-long-names',
    feed,
    arrange: ({ preview }) => preview.open('routes/R1/0'),
  },
  {
    name: 'timetable-long-names',
    feed,
    arrange: ({ preview }) => preview.open('routes/R1/0/timetable'),
  },
  {
    name: 'direct-coaches-long-names',
    feed,
    now: '2027-01-15T08:00:00Z',
    async arrange({ preview, page }) {
      await preview.open('direct-coaches?fromStopId=A&toStopId=C');
      await page.getByText('1 stop between').scrollIntoViewIfNeeded();
    },
  },
];
