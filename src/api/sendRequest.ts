import type { AxiosInstance, AxiosProgressEvent, AxiosResponse } from 'axios';
import { FeedError } from '../domain/feed/feedError';
import { BYTES_PER_MEGABYTE } from '../domain/feed/model';
import { SECOND_MS } from '../domain/time/durations';

const TIMEOUT_SECONDS = 10;

export interface RequestLimits {
  maxMegabytes: number;
  /** `total` covers the whole request; `idle` restarts whenever data arrives. */
  timeoutScope: 'total' | 'idle';
}

export interface FeedRequest {
  path: string;
  limits: RequestLimits;
  headers?: Record<string, string>;
  params?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?(receivedBytes: number): void;
}

/**
 * Sends a GET request under the timeout and the size limit, and resolves for
 * every status. axios's own `timeout` differs between iOS and Android, and its
 * XHR adapter ignores `maxContentLength`.
 */
export async function sendRequest(
  http: AxiosInstance,
  { path, limits, headers, params, signal, onProgress }: FeedRequest,
): Promise<AxiosResponse<string>> {
  const controller = new AbortController();
  const maxBytes = limits.maxMegabytes * BYTES_PER_MEGABYTE;
  const sizeError = new FeedError(
    'limitExceeded',
    `${path} exceeds the size limit of ${limits.maxMegabytes} MB`,
    { limit: `${limits.maxMegabytes} MB` },
  );
  let abortError: FeedError | undefined;
  let isSettled = false;
  let timer = startTimer();

  function abortRequest(error: FeedError) {
    abortError ??= error;
    controller.abort();
  }

  function startTimer() {
    const message = `${path} timed out after ${TIMEOUT_SECONDS} s`;
    return setTimeout(
      () => abortRequest(new FeedError('timeout', message)),
      TIMEOUT_SECONDS * SECOND_MS,
    );
  }

  function handleCallerAbort() {
    abortRequest(new FeedError('aborted', `${path} was aborted by the caller`));
  }

  function handleProgress(progress: AxiosProgressEvent) {
    // axios throttles progress events, so one can follow the response.
    if (isSettled) {
      return;
    }
    const receivedBytes = getReceivedBytes(progress);
    if (Math.max(receivedBytes, progress.total ?? 0) > maxBytes) {
      abortRequest(sizeError);
    } else if (limits.timeoutScope === 'idle') {
      clearTimeout(timer);
      timer = startTimer();
    }
    onProgress?.(receivedBytes);
  }

  if (signal?.aborted) {
    handleCallerAbort();
  }
  signal?.addEventListener('abort', handleCallerAbort);
  try {
    const response = await http.get<string>(path, {
      headers,
      params,
      signal: controller.signal,
      onDownloadProgress: handleProgress,
    });
    if (response.data.length > maxBytes) {
      abortRequest(sizeError);
    }
    if (abortError) {
      throw abortError;
    }
    return response;
  } catch (error) {
    throw abortError ?? new FeedError('network', `${path} failed: ${error}`);
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleCallerAbort);
  }
}

/** Android emits an event per chunk but never advances `loaded`, so the text is measured too. */
function getReceivedBytes({ loaded, event }: AxiosProgressEvent): number {
  return Math.max(loaded, event?.target?.responseText?.length ?? 0);
}
