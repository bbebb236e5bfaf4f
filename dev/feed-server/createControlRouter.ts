import express, { type Router } from 'express';
import { ValidationError } from 'yup';
import { getControlState } from './controlState';
import { getFeedIndex } from './feedIndex';
import type { ServerState } from './ServerState';
import { clockSchema, newPostSchema } from './switchSchemas';

/** Large enough for a `rawBody` above the app's 2 MB limit on live responses. */
const MAX_BODY_SIZE = '10mb';

/** The switches over HTTP. Every endpoint answers with the resulting `ControlState`. */
export function createControlRouter(state: ServerState): Router {
  const router = express.Router();
  router.use(express.json({ limit: MAX_BODY_SIZE }));

  router.get('/state', (_request, response) => {
    response.json(getControlState(state));
  });

  router.patch('/switches', (request, response) => {
    state.setSwitches(getJsonBody(request));
    response.json(getControlState(state));
  });

  router.patch('/trips/:tripId', (request, response) => {
    const { tripId } = request.params;
    if (!getFeedIndex(state.feed).tripsById.has(tripId)) {
      throw new ValidationError(`tripId "${tripId}" is not in the feed`);
    }
    state.setTripSwitches(tripId, getJsonBody(request));
    response.json(getControlState(state));
  });

  router.post('/posts', (request, response) => {
    const { text, url = null } = newPostSchema.validateSync(
      getJsonBody(request),
    );
    const { addedPosts } = state.switches;
    const createdAt = new Date(state.getNow()).toISOString();
    const id = `added-${createdAt}-${addedPosts.length}`;
    state.setSwitches({
      addedPosts: [...addedPosts, { id, text, createdAt, url }],
    });
    response.json(getControlState(state));
  });

  router.put('/clock', (request, response) => {
    state.setNow(
      Date.parse(clockSchema.validateSync(getJsonBody(request)).now),
    );
    response.json(getControlState(state));
  });

  router.post('/reset', (_request, response) => {
    state.resetSwitches();
    response.json(getControlState(state));
  });

  return router;
}

function getJsonBody(request: express.Request): object {
  // express.json parses an empty body as {}, which would pass as a change of nothing.
  if (request.body === undefined || request.get('Content-Length') === '0') {
    throw new ValidationError(
      'The request needs a body with Content-Type application/json',
    );
  }
  return request.body;
}
