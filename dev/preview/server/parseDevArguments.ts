import { parseArgs } from 'node:util';
import { moment } from '../../../src/domain/time/zonedMoment';
import { resolveArgumentPath } from '../../scripts/resolveArgumentPath';
import type { BackendOptions } from './startBackend';

const UTC_OFFSET_SUFFIX = /T.*(Z|[+-]\d\d(:?\d\d)?)$/;

/** Parses `[--data DIR] [--now ISO]`. */
export function parseDevArguments(
  args: string[],
): Pick<BackendOptions, 'feed' | 'startTime'> {
  const { data, now } = parseArgs({
    args,
    options: { data: { type: 'string' }, now: { type: 'string' } },
  }).values;
  return {
    feed: data === undefined ? undefined : resolveArgumentPath(data),
    startTime: now === undefined ? undefined : parseInstant(now),
  };
}

function parseInstant(text: string): number {
  const instant = moment(text, moment.ISO_8601, true);
  if (!instant.isValid() || !UTC_OFFSET_SUFFIX.test(text)) {
    throw new Error(
      `--now must be an ISO 8601 instant with an offset, such as 2025-12-19T17:00:00Z; received "${text}"`,
    );
  }
  return instant.valueOf();
}
