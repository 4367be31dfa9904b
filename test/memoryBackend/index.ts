import { createAppleUnavailableError } from '@dinkbook/server/src/accounts/appleIdentity';
import { parseCode, parseContact, parseEmail } from '@dinkbook/server/src/accounts/requestBodies';
import { toUserRecord } from '@dinkbook/server/src/accounts/userRecord';
import { getBearerToken } from '@dinkbook/server/src/http/authenticate';
import { createErrorHandler, refuseUnknownRoute } from '@dinkbook/server/src/http/errorHandler';
import {
  createAccountDeletedError,
  createUnauthorizedError,
} from '@dinkbook/server/src/http/errors';
import { createLogger } from '@dinkbook/server/src/logger';
import express from 'express';

import { createTestMail } from '../support/mail';
import { createManualClock } from '../support/manualClock';
import { createTestSms } from '../support/sms';
import { listenOnLoopback } from '../support/testServer';
import { createCode, deleteUser, signIn, verifyContact } from './accounts';
import { createCourtRoutes } from './courtRoutes';
import { createFaultInjector } from './faults';
import { readChangedRecords } from './history';
import { createStore } from './store';
import { applyWrites } from './writes';

/** Serves the API from memory, with no rate limits and no Apple sign-in. */
export async function startMemoryBackend({ clock = createManualClock(), courts = [] } = {}) {
  const store = createStore(courts);
  const mail = createTestMail();
  const sms = createTestSms();
  const { injectFaults, failRequests, delayRequests } = createFaultInjector(clock);

  function authenticateRequest(request) {
    const userId = store.userIdsByToken.get(getBearerToken(request));
    if (!userId) throw createUnauthorizedError();
    if (!store.users.has(userId)) throw createAccountDeletedError();
    return store.users.get(userId);
  }

  const app = express().use(express.json({ limit: '4mb' }), injectFaults);
  app.get('/healthz', (_request, response) => response.status(204).end());

  app.post('/auth/code', async (request, response) => {
    const contact = parseContact(request.body);
    if (contact.phone) authenticateRequest(request);
    const text = createCode(store, contact, clock.getNowMs());
    if (contact.phone) await sms.sendSms({ to: contact.phone, text });
    else await mail.sendMail({ to: contact.email, subject: 'Code', text });
    response.status(204).end();
  });

  app.post('/auth/verify', ({ body }, response) => {
    const { token, user } = signIn(store, parseEmail(body), parseCode(body), clock.getNowMs());
    response.json({ token, user: toUserRecord(user, { sms }) });
  });

  app.post('/auth/apple', () => {
    throw createAppleUnavailableError();
  });

  app.use((request, response, next) => {
    response.locals.caller = authenticateRequest(request);
    next();
  });

  app.post('/auth/sign-out', (request, response) => {
    store.userIdsByToken.delete(getBearerToken(request));
    response.status(204).end();
  });

  app.post('/me/contacts', ({ body }, response) => {
    const { caller } = response.locals;
    const attempt = { contact: parseContact(body), code: parseCode(body) };
    verifyContact(store, caller, attempt, clock.getNowMs());
    response.json({ user: toUserRecord(caller, { sms }) });
  });

  app.delete('/me', (_request, response) => {
    deleteUser(store, response.locals.caller.id);
    response.status(204).end();
  });

  app.post('/sync', ({ body }, response) => {
    response.json(applyWrites(store, response.locals.caller, body, clock.getNowMs()));
  });

  app.get('/history', ({ query }, response) => {
    const { caller } = response.locals;
    const records = readChangedRecords(store, caller, query.since);
    response.json({ ...records, user: toUserRecord(caller, { sms }) });
  });

  app.use(createCourtRoutes(store), refuseUnknownRoute, createErrorHandler(createLogger('error')));
  const { url, close } = await listenOnLoopback(app);
  return { url, mail, sms, clock, failRequests, delayRequests, stop: close };
}
