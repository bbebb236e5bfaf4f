import type { ObservableValue } from '../../src/contexts/platformAdapters';
import type { FeedServer } from '../feed-server/startFeedServer';

const REQUEST_INDEX_HEADER = 'x-test-request-index';

export interface RecordedRequest {
  url: string;
  headers: Record<string, string>;
}

export interface NetworkMonitor {
  /** Every request that the app has attempted, in order. */
  requests: RecordedRequest[];
  /** False when each request has completed or is held by a latency or hang switch. */
  hasRequestInTransit(): boolean;
  uninstall(): void;
}

/** Wraps `fetch`, which axios uses under Jest. Requests fail while the phone is offline. */
export function installNetworkMonitor(
  server: FeedServer,
  isOnline: ObservableValue<boolean>,
): NetworkMonitor {
  const realFetch = globalThis.fetch;
  const requests: RecordedRequest[] = [];
  const pendingIndexes = new Set<string>();

  globalThis.fetch = async (input, options) => {
    const request = new Request(input, options);
    const index = String(requests.length);
    requests.push({
      url: request.url,
      headers: Object.fromEntries(request.headers),
    });
    if (!isOnline.getValue()) {
      throw new TypeError('Network request failed');
    }
    request.headers.set(REQUEST_INDEX_HEADER, index);
    pendingIndexes.add(index);
    try {
      const response = await realFetch(request);
      // The request stays pending until its whole body has arrived.
      await response.clone().arrayBuffer();
      return response;
    } finally {
      pendingIndexes.delete(index);
    }
  };

  const isHeldByServer = (index: string) =>
    server.requests.some(
      ({ status, headers }) =>
        status === null && headers[REQUEST_INDEX_HEADER] === index,
    );

  return {
    requests,
    hasRequestInTransit: () => ![...pendingIndexes].every(isHeldByServer),
    uninstall() {
      globalThis.fetch = realFetch;
    },
  };
}
