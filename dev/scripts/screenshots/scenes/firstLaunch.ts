import { failStoreWrites } from '../failStoreWrites';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'first-launch-offline',
    phone: { isOnline: false },
    async arrange({ preview, page }) {
      await preview.open('stops');
      await page.getByText('Connect to get the timetable').waitFor();
    },
  },
  {
    name: 'first-launch-error',
    async arrange({ preview, page }) {
      preview.server.setSwitches({ trips: { errorStatus: 500 } });
      await preview.open('routes');
      await page.getByText("Couldn't load the timetable").waitFor();
    },
  },
  {
    name: 'first-launch-disk-full',
    phone: { isOnline: false },
    async arrange({ preview, page }) {
      await preview.open('stops');
      await failStoreWrites(page, 'timetable');
      await preview.updatePhone({ isOnline: true });
      await page.getByText("Couldn't save the timetable").waitFor();
    },
  },
];
