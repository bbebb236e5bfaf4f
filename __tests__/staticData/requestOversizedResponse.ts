import { createFeedClient } from '../../src/api/createFeedClient';

// The child process of sizeLimits.test.ts.
const [baseUrl = '', resource] = process.argv.slice(2);
const client = createFeedClient(baseUrl, Date.now);
const request =
  resource === 'trips'
    ? client.getCollection('/trips', { etag: null })
    : client.getJson('/posts');

request.catch(({ message }) => {
  const peakMegabytes = process.resourceUsage().maxRSS / 1000;
  console.log(JSON.stringify({ message, peakMegabytes }));
});
