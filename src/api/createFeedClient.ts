import axios, { HttpStatusCode, type AxiosResponse } from 'axios';
import uniqueId from 'lodash/uniqueId';
import { FeedError } from '../domain/feed/feedError';
import type { Instant } from '../domain/time/calendar';
import { parseFeedJson } from './parseFeedJson';
import { parseRetryAfter } from './parseRetryAfter';
import {
  sendRequest,
  type FeedRequest,
  type RequestLimits,
} from './sendRequest';

const LIVE_LIMITS: RequestLimits = { maxMegabytes: 2, timeoutScope: 'total' };
// A large timetable cannot arrive within the timeout on a mobile connection.
const STATIC_LIMITS: RequestLimits = {
  maxMegabytes: 100,
  timeoutScope: 'idle',
};

export interface CollectionOptions extends Pick<
  FeedRequest,
  'signal' | 'onProgress'
> {
  /** Sent as If-None-Match; null requests the body unconditionally. */
  etag: string | null;
}

export interface CollectionResponse {
  /** Null for status 304. */
  body: string | null;
  etag: string | null;
}

export interface DatedJson {
  json: unknown;
  /** The response's Date header; null when it is absent or invalid. */
  serverTime: Instant | null;
}

/** Each function rejects with a `FeedError`. */
export interface FeedClient {
  /** Requests a live or social resource and returns its parsed, unvalidated body. */
  getJson(path: string, signal?: AbortSignal): Promise<unknown>;
  /** Like `getJson`, with the time by the server's clock. */
  getDatedJson(path: string, signal?: AbortSignal): Promise<DatedJson>;
  /** Requests a static collection. The body stays text, since parsing it blocks the thread. */
  getCollection(
    path: string,
    options: CollectionOptions,
  ): Promise<CollectionResponse>;
}

export function createFeedClient(
  baseUrl: string,
  getNow: () => Instant,
): FeedClient {
  const http = axios.create({
    baseURL: baseUrl,
    headers: { Accept: 'application/json' },
    withCredentials: false,
    responseType: 'text',
    transformResponse: [],
    validateStatus: null,
  });

  function getBody(response: AxiosResponse<string>, path: string): string {
    const { status, headers, data } = response;
    if (status < 200 || status > 299) {
      throw new FeedError('httpStatus', `${path} returned status ${status}`, {
        status,
        retryAfterMs: parseRetryAfter(headers['retry-after'], getNow()),
      });
    }
    return data;
  }

  async function getDatedJson(path: string, signal?: AbortSignal) {
    const response = await sendRequest(http, {
      path,
      limits: LIVE_LIMITS,
      // A unique URL keeps the phone's HTTP cache from replaying a response.
      params: { _: uniqueId(`${getNow()}-`) },
      signal,
    });
    return {
      json: parseFeedJson(getBody(response, path), path),
      serverTime: Date.parse(response.headers.date) || null,
    };
  }

  return {
    getJson: async (path, signal) => (await getDatedJson(path, signal)).json,
    getDatedJson,

    async getCollection(path, { etag, ...options }) {
      const response = await sendRequest(http, {
        path,
        limits: STATIC_LIMITS,
        headers: etag
          ? { 'If-None-Match': etag }
          : { 'Cache-Control': 'no-cache' },
        ...options,
      });
      return response.status === HttpStatusCode.NotModified
        ? { body: null, etag }
        : {
            body: getBody(response, path),
            etag: response.headers.etag ?? null,
          };
    },
  };
}
