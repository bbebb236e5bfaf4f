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
];
