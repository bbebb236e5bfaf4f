import { FeedError } from '../domain/feed/feedError';

const BYTE_ORDER_MARK = '\uFEFF';

/** Parses the response body of `path`. Throws a `FeedError` for HTML or truncated JSON. */
export function parseFeedJson(body: string, path: string): unknown {
  try {
    return JSON.parse(body.startsWith(BYTE_ORDER_MARK) ? body.slice(1) : body);
  } catch (error) {
    throw new FeedError(
      'invalidResponse',
      `${path} is not valid JSON: ${error}`,
    );
  }
}
