import { createPut, signUp } from '../support/apiClient';
import {
  buildCasualSession,
  buildPartner,
  buildRoundRobin,
  finishRoundRobin,
} from '../support/apiClientPayloads';

export const DANA_EMAIL = 'dana@example.com';
export const PARTNER_NAMES = ['Dana', 'Marco', 'Priya'];

/** Creates Alex with the partners Dana, Marco and Priya. Only Dana has an e-mail. */
export async function signUpAlex(server) {
  const client = await signUp(server, { email: 'alex@example.com', displayName: 'Alex' });
  const partners = PARTNER_NAMES.map((name) =>
    buildPartner({ name, email: name === 'Dana' ? DANA_EMAIL : null }),
  );
  const partnerIds = partners.map((partner) => partner.id);
  await client.saveWrites(...partners.map((partner) => createPut('partners', partner)));

  async function saveSession(session) {
    await client.saveWrites(createPut('sessions', session));
    return session;
  }

  return {
    ...client,
    partnerIds,
    saveSession,
    saveSessionWithDana: (overrides = {}) =>
      saveSession(buildCasualSession(client.id, [partnerIds[0]], overrides)),
    saveFinishedRoundRobin: () =>
      saveSession(finishRoundRobin(buildRoundRobin(client.id, partnerIds))),
  };
}

export const signUpDana = (server) => signUp(server, { email: DANA_EMAIL, displayName: 'Dana' });
