import type { Resource } from '../feed-server/switches';
import type { RenderedApp } from './renderApp';

/** Returns the number of requests for `resource` that have reached the feed server. */
export function countRequests(app: RenderedApp, resource: Resource): number {
  return app.server.requests.filter(request => request.resource === resource)
    .length;
}
