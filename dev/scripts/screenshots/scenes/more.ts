import type { Scene } from '../scene';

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
    async arrange({ preview }) {
      preview.server.setSwitches({ posts: { isHanging: true } });
      await preview.open('news');
    },
  },
  {
    name: 'news-empty',
    async arrange({ preview }) {
      preview.server.setSwitches({ posts: { rawBody: '[]' } });
      await preview.open('news');
    },
  },
  {
    name: 'news-error',
    async arrange({ preview }) {
      preview.server.setSwitches({ posts: { errorStatus: 500 } });
      await preview.open('news');
    },
  },
  {
    name: 'news-error-with-cached-posts',
    async arrange({ preview }) {
      await preview.open('news');
      preview.server.setSwitches({ posts: { errorStatus: 500 } });
      await preview.restartApp();
    },
  },
  {
    name: 'news-offline',
    async arrange({ preview }) {
      await preview.open('news');
      await preview.updatePhone({ isOnline: false });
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
