import type { CollectionResponse, FeedClient } from './createFeedClient';
import { downloadStaticFeed, NO_ETAGS } from './staticFeedRequests';

const ETAGS = { stops: '"v1"', routes: '"v1"', trips: '"v1"' };

function downloadFeed(response: CollectionResponse, etags = NO_ETAGS) {
  const client: FeedClient = {
    getJson: jest.fn(),
    getCollection: async () => response,
  };
  const { signal } = new AbortController();
  return downloadStaticFeed(client, { etags, signal, onProgress() {} });
}

test('treats status 200 with the stored ETag as unchanged', async () => {
  expect(await downloadFeed({ body: '[]', etag: '"v1"' }, ETAGS)).toBeNull();
});

test('treats a feed without ETags as changed', async () => {
  expect(await downloadFeed({ body: '[]', etag: null })).toEqual({
    bodies: { stops: '[]', routes: '[]', trips: '[]' },
    etags: { stops: null, routes: null, trips: null },
  });
});
