import { afterEach, beforeAll, beforeEach, expect, it } from 'vitest';

import {
  createApiClient,
  createDelete,
  createEmail,
  createPut,
  signUp,
} from '../support/apiClient';
import {
  buildCasualSession,
  buildPartner,
  buildPlayer,
  buildRoundRobin,
  createPhone,
} from '../support/apiClientPayloads';
import {
  addPartner,
  buildAlias,
  createReplica,
  createSharedSession,
  getIds,
  logSession,
  putRecord,
  saveRecord,
  verifyContact,
} from './scenarios';

async function readView(client) {
  const { user, cursor } = await client.pullHistory();
  return { user, cursor, records: await createReplica().pullChanges(client) };
}

/** Alex owns one record of each kind, Dana shares Alex's sessions, and the stranger shares none. */
export function defineIsolationTests(backend) {
  let alex, dana, stranger, partner, guest, session, roundRobinSession, alias, court, ownerView;

  beforeAll(async () => {
    ({ alex, dana, partner, guest, session } = await createSharedSession(backend));
    await verifyContact(backend, alex, { phone: createPhone() });
    await saveRecord(alex, 'partners', { ...guest, email: createEmail(), phone: createPhone() });
    roundRobinSession = await saveRecord(
      alex,
      'sessions',
      buildRoundRobin(alex.id, [partner.id, guest.id]),
    );
    alias = await saveRecord(alex, 'person_aliases', buildAlias(await addPartner(alex), guest));
    ({ court } = await alex.requestBody('POST', '/courts', {
      name: 'Quince Yard',
      address: '1 Elm St',
    }));
    ownerView = await readView(alex);
  });
  beforeEach(async () => {
    stranger = await signUp(backend);
  });
  afterEach(async () => {
    expect(await readView(alex)).toEqual(ownerView);
    expect(getIds((await stranger.pullHistory()).sessions)).not.toContain(session.id);
  });

  it.each([
    ['GET', '/history'],
    ['POST', '/sync'],
    ['POST', '/auth/sign-out'],
    ['POST', '/me/contacts'],
    ['DELETE', '/me'],
    ['GET', '/courts?q=park'],
    ['POST', '/courts'],
  ])('refuses %s %s without a valid token', async (method, path) => {
    for (const token of [undefined, alex.id]) {
      expect((await createApiClient(backend.url, token).sendRequest(method, path)).status).toBe(
        401,
      );
    }
  });

  it('sends a stranger no record', async () => {
    expect(await stranger.pullHistory()).toMatchObject({
      partners: [],
      sessions: [],
      personAliases: [],
      removed: [],
    });
  });

  it('sends a co-player nobody’s e-mail or phone', async () => {
    const { sessions, partners } = await dana.pullHistory();
    expect(sessions).toHaveLength(2);
    expect(JSON.stringify([sessions, partners])).not.toMatch(/@|\+1/);
  });

  it('does not hand over another account’s e-mail without its code', async () => {
    const body = { email: alex.email, code: backend.mail.getLatestCode(stranger.email) };
    expect((await stranger.sendRequest('POST', '/me/contacts', body)).status).toBe(422);
  });

  it('deletes no account but the caller’s', async () => {
    const caller = await signUp(backend);
    expect((await caller.sendRequest('DELETE', `/me?id=${alex.id}`, { id: alex.id })).status).toBe(
      204,
    );
  });

  it('shows a pending court to its author alone', async () => {
    expect((await alex.requestBody('GET', '/courts?q=quince')).courts).toEqual([court]);
    expect((await stranger.requestBody('GET', '/courts?q=quince')).courts).toEqual([]);
  });

  it('does not attach a session to another account’s pending court', async () => {
    await logSession(stranger, [], { courtId: court.id, courtText: 'Guess' });
    expect((await stranger.pullHistory()).sessions).toMatchObject([
      { courtId: null, courtName: 'Guess' },
    ]);
  });

  it('ignores the id, e-mail and verification in a put of users', async () => {
    const { id, email, phone } = ownerView.user;
    await saveRecord(stranger, 'users', { id, email, phone, phoneVerified: true });
    expect((await stranger.pullHistory()).user).toMatchObject({
      id: stranger.id,
      email: stranger.email,
      phoneVerified: false,
    });
  });

  it('keeps the write ids of accounts apart', async () => {
    const write = createPut('users', { displayName: 'Shared id' });
    await (await signUp(backend)).saveWrites(write);
    await stranger.saveWrites({ ...write, callerId: alex.id });
    expect((await stranger.pullHistory()).user.displayName).toBe('Shared id');
  });

  it.each([
    ['a put of a partner', () => createPut('partners', { ...guest, name: 'Taken' })],
    ['a delete of a partner', () => createDelete('partners', guest.id)],
    ['a put of a session', () => createPut('sessions', { ...session, durationMin: 5 })],
    [
      'a takeover of a session',
      ({ id }) => createPut('sessions', buildCasualSession(id, [], { id: session.id })),
    ],
    ['a delete of a session', () => createDelete('sessions', session.id)],
    ['a put of an alias', () => createPut('person_aliases', alias)],
    ['a delete of an alias', () => createDelete('person_aliases', alias.id)],
  ])('refuses %s from a co-player and from a stranger', async (_name, createWrite) => {
    for (const client of [dana, stranger]) {
      expect(await client.pushWrites([createWrite(client)])).toMatchObject([{ status: 403 }]);
    }
  });

  it('ignores a link and an owner that a partner payload claims', async () => {
    await addPartner(stranger, { linkedUserId: alex.id, linkSource: 'email', ownerId: alex.id });
    expect((await stranger.pullHistory()).partners).toMatchObject([{ linkedUserId: null }]);
  });

  it('refuses playedWithUserId for an account that shares no session, and for the caller', async () => {
    await logSession(stranger);
    for (const playedWithUserId of [alex.id, stranger.id]) {
      expect(
        await putRecord(stranger, 'partners', buildPartner({ playedWithUserId })),
      ).toMatchObject({ status: 403 });
    }
  });

  it.each([
    ['account', () => ({ userId: alex.id }), 403],
    ['account’s partner', () => ({ partnerId: partner.id }), 424],
  ])('refuses a player row that names another %s', async (_name, getIdentity, status) => {
    const payload = buildCasualSession(stranger.id);
    payload.players.push(buildPlayer(getIdentity()));
    expect(await putRecord(stranger, 'sessions', payload)).toMatchObject({ status });
  });

  it('ignores the account that a partner’s player row claims', async () => {
    const payload = buildCasualSession(stranger.id, [(await addPartner(stranger)).id]);
    payload.players[1].userId = alex.id;
    await saveRecord(stranger, 'sessions', { ...payload, creatorId: alex.id });
    expect((await stranger.pullHistory()).sessions[0].players[1].userId).toBeNull();
  });

  it.each([
    ['player', ({ players }) => players[1].id],
    ['round robin', ({ roundRobin }) => roundRobin.id],
    ['match', ({ roundRobin }) => roundRobin.matches[2].id],
  ])('refuses a whole session that reuses another’s %s id', async (_name, getNestedId) => {
    const partnerIds = [(await addPartner(stranger)).id, (await addPartner(stranger)).id];
    const payload = buildRoundRobin(stranger.id, partnerIds);
    const json = JSON.stringify(payload).replaceAll(
      getNestedId(payload),
      getNestedId(roundRobinSession),
    );
    expect(await putRecord(stranger, 'sessions', JSON.parse(json))).toMatchObject({ status: 403 });
    expect((await stranger.pullHistory()).sessions).toEqual([]);
  });

  it('refuses a put of session_players from a stranger', async () => {
    const payload = { sessionId: session.id, hidden: true };
    expect(await putRecord(stranger, 'session_players', payload)).toMatchObject({ status: 424 });
  });

  it('applies a put of session_players to the caller’s row, whichever it names', async () => {
    await saveRecord(dana, 'session_players', {
      ...session.players[0],
      sessionId: session.id,
      hidden: true,
    });
    expect((await dana.pullHistory()).sessions.find(({ id }) => id === session.id).hidden).toBe(
      true,
    );
  });

  it('refuses an alias from a person whom the caller has never met', async () => {
    const payload = buildAlias(guest, await addPartner(stranger));
    expect(await putRecord(stranger, 'person_aliases', payload)).toMatchObject({ status: 424 });
  });

  it('refuses an alias to another account’s partner', async () => {
    const payload = buildAlias(await addPartner(dana), guest);
    expect(await putRecord(dana, 'person_aliases', payload)).toMatchObject({ status: 424 });
  });

  it('gives the linked target of an alias no session', async () => {
    const other = await createSharedSession(backend);
    const target = await addPartner(other.dana, { email: stranger.email });
    await saveRecord(other.dana, 'person_aliases', buildAlias(other.guest, target));
    expect((await stranger.pullHistory()).sessions).toEqual([]);
  });
}
