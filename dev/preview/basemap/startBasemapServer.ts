import { once as waitForEvent } from 'node:events';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';
import once from 'lodash/once';
import { number, object } from 'yup';
import { LOOPBACK_ORIGIN } from '../../feed-server/createServerApp';
import type { Feed } from '../../fixtures/feedTypes';
import { addPathBounds } from './cropPaths';
import { getBasemapFeatures } from './getBasemapFeatures';

const querySchema = object({
  south: number().required(),
  west: number().required(),
  north: number().required(),
  east: number().required(),
  zoom: number().required(),
});

/** Serves the land, towns and roads of one viewport, so that no page loads the whole world. */
export async function startBasemapServer(feed: Feed) {
  // No road data is available offline, so the route shapes stand in for it.
  const getRoads = once(() =>
    addPathBounds(
      feed.routes.flatMap(route =>
        route.directions.map(direction => direction.shape ?? []),
      ),
    ),
  );
  const server = express()
    .use(cors({ origin: LOOPBACK_ORIGIN }))
    .get('/', (request, response) => {
      const { zoom, ...area } = querySchema.validateSync(request.query);
      response.json(getBasemapFeatures(getRoads(), area, zoom));
    })
    .listen(0, '127.0.0.1');
  await waitForEvent(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
