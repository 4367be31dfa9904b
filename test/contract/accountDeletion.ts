import { expect, it } from 'vitest';

import { signUp } from '../support/apiClient';
import {
  addPartner,
  buildAlias,
  createSharedSession,
  getIds,
  pullAfter,
  saveRecord,
} from './scenarios';

const FORMER_PLAYER = { name: 'Former player', partnerId: null, userId: null };

const deleteAccount = (client) => client.requestBody('DELETE', '/me');

export function defineAccountDeletionTests(backend) {
  it('revokes every token of the account', async () => {
    const phone = await signUp(backend);
    const tablet = await signUp(backend, { email: phone.email });
    expect((await phone.sendRequest('DELETE', '/me')).status).toBe(204);
    expect(await tablet.sendRequest('GET', '/history')).toMatchObject({
      status: 401,
      body: { error: 'account_deleted' },
    });
  });

  it('removes the account’s sessions, and aliases of its partners, for others', async () => {
    const { alex, dana, guest, session } = await createSharedSession(backend);
    const alias = await saveRecord(
      dana,
      'person_aliases',
      buildAlias(guest, await addPartner(dana)),
    );
    const page = await pullAfter(dana, () => deleteAccount(alex));
    expect(getIds(page.removed)).toEqual(getIds([session, alias]));
  });

  it('deletes an account that has joined two of its own partners', async () => {
    const { alex, guest } = await createSharedSession(backend);
    await saveRecord(alex, 'person_aliases', buildAlias(guest, await addPartner(alex)));
    expect((await alex.sendRequest('DELETE', '/me')).status).toBe(204);
  });

  it('turns the account into "Former player" in the sessions of others', async () => {
    const { alex, dana } = await createSharedSession(backend);
    const page = await pullAfter(alex, () => deleteAccount(dana));
    expect(page.sessions[0].players[1]).toMatchObject(FORMER_PLAYER);
  });

  it('unlinks the partners that were linked to the account', async () => {
    const { alex, dana, partner } = await createSharedSession(backend);
    const page = await pullAfter(alex, () => deleteAccount(dana));
    expect(page.partners).toMatchObject([{ id: partner.id, linkedUserId: null }]);
  });

  it('does not let a stale edit restore an appearance', async () => {
    const { alex, dana, session } = await createSharedSession(backend);
    await deleteAccount(dana);
    await saveRecord(alex, 'sessions', { ...session, players: session.players.slice(0, 1) });
    await saveRecord(alex, 'sessions', session);
    expect((await alex.pullHistory()).sessions[0].players[1]).toMatchObject(FORMER_PLAYER);
  });

  it('gives a new account with the same e-mail none of the old sessions', async () => {
    const { dana } = await createSharedSession(backend);
    await deleteAccount(dana);
    expect((await (await signUp(backend, { email: dana.email })).pullHistory()).sessions).toEqual(
      [],
    );
  });
}
