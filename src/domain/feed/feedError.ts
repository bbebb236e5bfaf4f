export type FeedErrorKind =
  | 'network'
  | 'timeout'
  | 'aborted'
  | 'httpStatus'
  | 'limitExceeded'
  | 'invalidResponse';

type FeedErrorDetails = Partial<
  Pick<FeedError, 'status' | 'retryAfterMs' | 'limit'>
>;

/** The one error type for a feed that could not be requested or read. */
export class FeedError extends Error {
  readonly name = 'FeedError';
  readonly kind: FeedErrorKind;
  /** Null unless `kind` is `httpStatus`. */
  readonly status: number | null;
  /** The response's Retry-After header as a duration; null without one. */
  readonly retryAfterMs: number | null;
  /** The exceeded limit with its unit, such as "100 MB"; null for other kinds. */
  readonly limit: string | null;

  constructor(
    kind: FeedErrorKind,
    message: string,
    details?: FeedErrorDetails,
  ) {
    super(message);
    this.kind = kind;
    this.status = details?.status ?? null;
    this.retryAfterMs = details?.retryAfterMs ?? null;
    this.limit = details?.limit ?? null;
  }
}
