import compression from 'compression';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { ValidationError } from 'yup';
import { createControlRouter } from './createControlRouter';
import { createFeedRouter } from './createFeedRouter';
import { LOOPBACK_ORIGIN } from './loopback';
import type { LoggedRequest } from './requestLog';
import type { ServerState } from './ServerState';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

export function createServerApp(
  state: ServerState,
  log: LoggedRequest[],
): Express {
  return express()
    .disable('etag')
    .disable('x-powered-by')
    .use(
      // Without `allowedHeaders`, cors allows any requested header, If-None-Match included.
      cors({
        // A callback, so that a phone's requests, which have no Origin, get no CORS headers.
        origin: (origin, callback) =>
          callback(null, LOOPBACK_ORIGIN.test(origin ?? '')),
        exposedHeaders: ['ETag', 'Retry-After'],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
    )
    .use(compression())
    .use((_request, response, next) => {
      response.set({
        'Cache-Control': 'no-store',
        Date: new Date(state.getNow()).toUTCString(),
      });
      next();
    })
    .use('/control', createControlRouter(state))
    .use(createFeedRouter(state, log))
    .use(sendError);
}

// Express recognizes an error handler by its four parameters.
const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const status = error instanceof ValidationError ? 400 : (error.status ?? 500);
  response.status(status).json({ error: error.message });
};
