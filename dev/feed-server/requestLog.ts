import type { IncomingHttpHeaders } from 'node:http';
import type { Request } from 'express';
import type { Resource } from './switches';

const MAX_LOGGED_REQUEST_COUNT = 5000;

export interface LoggedRequest {
  /** Null for a path that neither feed has. */
  resource: Resource | null;
  method: string;
  /** Percent-encoded, and relative to the feed's base URL. */
  path: string;
  query: Record<string, unknown>;
  headers: IncomingHttpHeaders;
  /** Null until the response is sent. */
  status: number | null;
}

/** Appends `request` to `log` and drops the oldest entry above the limit. */
export function logRequest(
  log: LoggedRequest[],
  request: Request,
  resource: Resource | null,
): LoggedRequest {
  const { method, path, query, headers } = request;
  const entry = {
    resource,
    method,
    path,
    query: { ...query },
    headers: { ...headers },
    status: null,
  };
  log.push(entry);
  if (log.length > MAX_LOGGED_REQUEST_COUNT) {
    log.shift();
  }
  return entry;
}
