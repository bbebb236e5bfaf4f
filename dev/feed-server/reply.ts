import { createHash } from 'node:crypto';
import { memoizeByIdentity } from './memoizeByIdentity';
import type { ResponseSwitches } from './switches';

/** A response before it is sent. */
export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: Buffer;
}

const JSON_HEADERS = { 'Content-Type': 'application/json; charset=utf-8' };

export const NOT_MODIFIED_REPLY: Reply = {
  status: 304,
  headers: {},
  body: Buffer.alloc(0),
};

const CAPTIVE_PORTAL_REPLY: Reply = {
  status: 200,
  headers: { 'Content-Type': 'text/html; charset=utf-8' },
  body: Buffer.from(
    '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to use the network</h1>',
  ),
};

export function createJsonReply(value: unknown, status = 200): Reply {
  return {
    status,
    headers: JSON_HEADERS,
    body: Buffer.from(JSON.stringify(value)),
  };
}

export function createErrorReply(status: number, error: string): Reply {
  return createJsonReply({ error }, status);
}

/** Serializes and hashes each collection once, whichever server sends it. */
export const getCollectionReply = memoizeByIdentity((collection: unknown[]) =>
  createTaggedReply(Buffer.from(JSON.stringify(collection))),
);

/** Returns the reply that `switches` substitute; `createReply` runs only when needed. */
export function applyResponseSwitches(
  switches: ResponseSwitches,
  createReply: () => Reply,
): Reply {
  const { errorStatus, retryAfterSeconds, rawBody } = switches;
  if (errorStatus !== undefined) {
    const reply = createErrorReply(
      errorStatus,
      `errorStatus is ${errorStatus}`,
    );
    return retryAfterSeconds === undefined
      ? reply
      : {
          ...reply,
          headers: { ...reply.headers, 'Retry-After': `${retryAfterSeconds}` },
        };
  }
  if (switches.isCaptivePortal) {
    return CAPTIVE_PORTAL_REPLY;
  }
  if (switches.isNotModified) {
    return NOT_MODIFIED_REPLY;
  }
  const reply =
    rawBody === undefined
      ? createReply()
      : createTaggedReply(Buffer.from(rawBody));
  return switches.isTruncated
    ? createTaggedReply(
        reply.body.subarray(0, Math.floor(reply.body.length / 2)),
      )
    : reply;
}

/** The ETag is a hash of `body`, so a faulty body never matches the ETag of a good one. */
function createTaggedReply(body: Buffer): Reply {
  const hash = createHash('sha1').update(body).digest('base64url');
  return { status: 200, headers: { ...JSON_HEADERS, ETag: `"${hash}"` }, body };
}
