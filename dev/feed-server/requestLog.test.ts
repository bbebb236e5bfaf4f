import type { Request } from 'express';
import { logRequest, type LoggedRequest } from './requestLog';

test('drops the oldest entry above 5000 requests', () => {
  const log: LoggedRequest[] = [];
  for (let index = 0; index <= 5000; index++) {
    logRequest(log, { path: `/${index}` } as Request, null);
  }
  expect([log.length, log[0]?.path]).toEqual([5000, '/1']);
});
