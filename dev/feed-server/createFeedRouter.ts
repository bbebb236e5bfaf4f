import express, {
  type Request,
  type RequestHandler,
  type Router,
} from 'express';
import { isIsoDate } from '../../src/domain/time/calendar';
import { getLiveTrip } from './getLiveTrip';
import { listDepartures } from './listDepartures';
import {
  applyResponseSwitches,
  createErrorReply,
  createJsonReply,
  getCollectionReply,
  NOT_MODIFIED_REPLY,
  type Reply,
} from './reply';
import { logRequest, type LoggedRequest } from './requestLog';
import type { ServerState } from './ServerState';
import type { Resource } from './switches';

export const OPERATOR_FEED_PATH = '/operator';
export const SOCIAL_FEED_PATH = '/social';

/** Serves both feeds and records each request in `log`. */
export function createFeedRouter(
  state: ServerState,
  log: LoggedRequest[],
): Router {
  const createHandler =
    (
      resource: Resource | null,
      createReply: (request: Request) => Reply,
    ): RequestHandler =>
    (request, response) => {
      const entry = logRequest(log, request, resource);
      const switches = resource ? state.getResponseSwitches(resource) : {};
      if (switches.isHanging) {
        return;
      }
      const reply = revalidateReply(
        request,
        applyResponseSwitches(switches, () => createReply(request)),
      );
      const sendReply = () => {
        entry.status = reply.status;
        response.status(reply.status).set(reply.headers).send(reply.body);
      };
      if (switches.latencyMs) {
        const timer = setTimeout(sendReply, switches.latencyMs);
        response.on('close', () => clearTimeout(timer));
      } else {
        sendReply();
      }
    };

  const operatorRouter = express.Router();
  for (const resource of ['stops', 'routes', 'trips'] as const) {
    operatorRouter.get(
      `/${resource}`,
      createHandler(resource, () => getCollectionReply(state.feed[resource])),
    );
  }
  operatorRouter.get(
    '/trips/:tripId/live',
    createHandler('liveTrip', request => createLiveTripReply(state, request)),
  );
  operatorRouter.get(
    '/stops/:stopId/departures',
    createHandler('departures', request =>
      createDeparturesReply(state, request),
    ),
  );

  const socialRouter = express.Router().get(
    '/posts',
    createHandler('posts', () =>
      createJsonReply([
        ...(state.feed.posts ?? []),
        ...state.switches.addedPosts,
      ]),
    ),
  );

  return express
    .Router()
    .use(OPERATOR_FEED_PATH, operatorRouter)
    .use(SOCIAL_FEED_PATH, socialRouter)
    .use(
      createHandler(null, ({ method, path }) =>
        createErrorReply(404, `No endpoint matches ${method} ${path}`),
      ),
    );
}

/** Replaces Express's check, which the `no-cache` that fetch adds to a conditional request disables. */
function revalidateReply(request: Request, reply: Reply): Reply {
  const { ETag } = reply.headers;
  return ETag && request.get('If-None-Match') === ETag
    ? { ...NOT_MODIFIED_REPLY, headers: { ETag } }
    : reply;
}

function createLiveTripReply(state: ServerState, request: Request): Reply {
  const tripId = String(request.params.tripId);
  const { date } = request.query;
  if (typeof date !== 'string' || !isIsoDate(date)) {
    return createErrorReply(
      400,
      `date must be YYYY-MM-DD, received ${JSON.stringify(date)}`,
    );
  }
  const liveTrip = getLiveTrip(state, tripId, date);
  return liveTrip
    ? createJsonReply(liveTrip)
    : createErrorReply(404, `tripId "${tripId}" has no live data on ${date}`);
}

function createDeparturesReply(state: ServerState, request: Request): Reply {
  const stopId = String(request.params.stopId);
  const departures = listDepartures(state, stopId);
  return departures
    ? createJsonReply(departures)
    : createErrorReply(404, `stopId "${stopId}" is not in the feed`);
}
