import type { Scene } from '../scene';
import { suspendTimeouts } from '../suspendTimeouts';

const NEWS_ERROR_TEXT = "Couldn't load the latest news";

const createLinkScene = (path: string, text: string): Scene => ({
  name: path,
  async arrange({ preview, page }) {
    await preview.open(path);
    await page.getByText(text).first().waitFor();
  },
});

export const scenes: Scene[] = [
  createLinkScene('more', ' new'),
  createLinkScene('news', 'example.org'),
  createLinkScene('about', 'Network'),
  {
    name: 'news-loading',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      preview.server.setSwitches({ posts: { isHanging: true } });
      await preview.open('news');
      await page.getByLabel('Loading news').waitFor();
    },
  },
  {
    name: 'news-empty',
    async arrange({ preview, page }) {
      preview.server.setSwitches({ posts: { rawBody: '[]' } });
      await preview.open('news');
      await page.getByText('No news right now').waitFor();
    },
  },
  {
    name: 'news-error',
    async arrange({ preview, page }) {
      preview.server.setSwitches({ posts: { errorStatus: 500 } });
      await preview.open('news');
      await page.getByText(NEWS_ERROR_TEXT).waitFor();
    },
  },
  {
    name: 'news-error-with-cached-posts',
    async arrange({ preview, page }) {
      await preview.open('news');
      preview.server.setSwitches({ posts: { errorStatus: 500 } });
      await preview.restartApp();
      await page.getByText(NEWS_ERROR_TEXT).waitFor();
    },
  },
  {
    name: 'news-offline',
    async arrange({ preview, page }) {
      await preview.open('news');
      await preview.updatePhone({ isOnline: false });
      await page.getByText('Offline – saved news').waitFor();
    },
  },
  {
    name: 'news-offline-without-posts',
    phone: { isOnline: false },
    async arrange({ preview, page }) {
      await preview.open('news');
      await page.getByText("You're offline").waitFor();
    },
  },
  {
    name: 'browser',
    async arrange({ preview, page }) {
      await preview.open('news');
      await page.getByRole('link').first().click();
    },
  },
  {
    name: 'browser-error',
    async arrange({ preview, page }) {
      await preview.open('news');
      await preview.updatePhone({ isOnline: false });
      await page.getByRole('link').first().click();
      await page.getByText("Couldn't open this page").waitFor();
    },
  },
  {
    name: 'help',
    async arrange({ preview, page }) {
      await preview.open('help');
      await page.getByRole('button', { name: 'Live times' }).click();
    },
  },
  {
    name: 'licences',
    async arrange({ preview, page }) {
      await preview.open('about');
      await page.getByRole('button', { name: /^Licences/ }).click();
    },
  },
];
