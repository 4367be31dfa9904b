import { json, Router } from 'express';

import type { ServerDependencies } from '../dependencies';
import { createAuthenticator, getCaller } from '../http/authenticate';
import { getClientNetwork } from '../http/clientNetwork';
import { signInWithApple } from './appleSignIn';
import { createCodeSender } from './codeSender';
import { deleteAccount } from './deleteAccount';
import { parseCode, parseContact, parseEmail } from './requestBodies';
import { signInWithCode } from './signIn';
import { verifyContact } from './verifyContact';

/** The routes that need no token. */
export function createSignInRoutes(dependencies: ServerDependencies): Router {
  const sendCode = createCodeSender(dependencies);
  const authenticateRequest = createAuthenticator(dependencies.database);
  const parseBody = json({ limit: '16kb' });
  const router = Router();

  router.post('/auth/code', parseBody, async (request, response) => {
    const contact = parseContact(request.body);
    if ('phone' in contact) await authenticateRequest(request);
    await sendCode(contact, getClientNetwork(request.ip ?? ''));
    response.status(204).end();
  });

  router.post('/auth/verify', parseBody, async ({ body }, response) => {
    response.json(await signInWithCode(dependencies, parseEmail(body), parseCode(body)));
  });

  router.post('/auth/apple', parseBody, async ({ body }, response) => {
    response.json(await signInWithApple(dependencies, body));
  });

  return router;
}

export function createAccountRoutes(dependencies: ServerDependencies): Router {
  const router = Router();

  router.post('/auth/sign-out', async (_request, response) => {
    const { tokenHash } = getCaller(response);
    await dependencies.database.AuthToken.destroy({ where: { tokenHash } });
    response.status(204).end();
  });

  router.post('/me/contacts', async ({ body }, response) => {
    const { id } = getCaller(response);
    const user = await verifyContact(dependencies, id, parseContact(body), parseCode(body));
    response.json({ user });
  });

  router.delete('/me', async (_request, response) => {
    await deleteAccount(dependencies, getCaller(response).id);
    response.status(204).end();
  });

  return router;
}
