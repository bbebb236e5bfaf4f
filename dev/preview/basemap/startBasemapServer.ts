import cors from 'cors';
import express from 'express';
import compact from 'lodash/compact';
import once from 'lodash/once';
import { number, object } from 'yup';
import {
  LOOPBACK_ORIGIN,
  startLoopbackServer,
  type LoopbackServer,
} from '../../feed-server/loopback';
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
export function startBasemapServer(feed: Feed): Promise<LoopbackServer> {
  // No road data is available offline, so the route shapes stand in for it.
  const getRoads = once(() => addPathBounds(listShapes(feed)));
  return startLoopbackServer(
    express()
      .use(cors({ origin: LOOPBACK_ORIGIN }))
      .get('/', (request, response) => {
        const { zoom, ...area } = querySchema.validateSync(request.query);
        response.json(getBasemapFeatures(getRoads(), area, zoom));
      }),
  );
}

/** A feed directory is not validated, so a route, a direction or a shape can be absent. */
function listShapes({ routes }: Feed) {
  return compact(routes)
    .flatMap(route => compact(route.directions))
    .map(direction => compact(direction.shape));
}
