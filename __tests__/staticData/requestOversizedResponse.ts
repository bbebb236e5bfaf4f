// The child process of sizeLimits.test.ts.

import { createFeedClient } from '../../src/api/createFeedClient';
import { BYTES_PER_MEGABYTE } from '../../src/domain/feed/model';

const SAMPLE_INTERVAL_MS = 5;

// On Linux, `resourceUsage().maxRSS` starts at the parent process's value.
let peakBytes = 0;
function sampleResidentMemory() {
  peakBytes = Math.max(peakBytes, process.memoryUsage.rss());
}
setInterval(sampleResidentMemory, SAMPLE_INTERVAL_MS).unref();

const [baseUrl = '', resource] = process.argv.slice(2);
const client = createFeedClient(baseUrl, Date.now);
const request =
  resource === 'trips'
    ? client.getCollection('/trips', { etag: null })
    : client.getJson('/posts');

request.catch(({ message }) => {
  sampleResidentMemory();
  const peakMegabytes = peakBytes / BYTES_PER_MEGABYTE;
  console.log(JSON.stringify({ message, peakMegabytes }));
});
