import { DAY_MS, type HistoryPage } from '@dinkbook/core';
import { Router } from 'express';

import { toUserRecord } from '../accounts/userRecord';
import type { ServerDependencies } from '../dependencies';
import { getCaller } from '../http/authenticate';
import { createRateLimiter, type RateLimit } from '../http/rateLimiter';
import { countNewContacts } from '../partners/partnerQueries';
import { createWriteApplier } from './applyWrites';
import { readChangedRecords } from './history';
import { getOperations, parseWrites } from './parseWrites';

const WRITE_LIMIT: RateLimit = {
  name: 'writes',
  maxCount: 50_000,
  windowMs: DAY_MS,
  message: 'That’s a lot of changes for one day. The rest will sync tomorrow.',
};

const NEW_CONTACT_LIMIT: RateLimit = {
  name: 'partner-contacts',
  maxCount: 500,
  windowMs: DAY_MS,
  message: 'That’s a lot of new contacts for one day. The rest will sync tomorrow.',
};

export function createSyncRoutes(dependencies: ServerDependencies): Router {
  const { database, clock } = dependencies;
  const writeLimiter = createRateLimiter(database, WRITE_LIMIT);
  const newContactLimiter = createRateLimiter(database, NEW_CONTACT_LIMIT);
  const applyWrites = createWriteApplier(dependencies);
  const router = Router();

  router.post('/sync', async (request, response) => {
    const callerId = getCaller(response).id;
    const writes = parseWrites(request.body, callerId, clock.getNowMs());
    const newContactCount = await countNewContacts(database, callerId, getOperations(writes));
    if (newContactCount > 0) await newContactLimiter.consumeQuota(callerId, newContactCount);
    await writeLimiter.consumeQuota(callerId, writes.length);
    response.json(await applyWrites(writes));
  });

  router.get('/history', async (request, response) => {
    const caller = getCaller(response);
    const records = await readChangedRecords(database, caller, request.query.since);
    response.json({ ...records, user: toUserRecord(caller, dependencies) } satisfies HistoryPage);
  });

  return router;
}
