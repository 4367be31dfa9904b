import { expect, it } from 'vitest';

import { createDelete, createPut, signUp } from '../support/apiClient';
import { buildCasualSession, buildPartner } from '../support/apiClientPayloads';
import { getIds, pullAfter, saveRecord } from './scenarios';

export function defineSyncTests(backend) {
  it('applies writes in order, and answers each under its id', async () => {
    const alex = await signUp(backend);
    const partner = buildPartner();
    const session = buildCasualSession(alex.id, [partner.id]);
    const writes = [
      createPut('partners', partner),
      createPut('sessions', session),
      createPut('session_players', { sessionId: session.id, healthWritten: true }),
      createPut('sessions', { ...session, durationMin: 90 }),
    ];
    expect(await alex.pushWrites(writes)).toEqual(writes.map(({ id }) => ({ id, ok: true })));
    expect((await alex.pullHistory()).sessions).toMatchObject([
      { durationMin: 90, healthWritten: true },
    ]);
  });

  it('applies the writes around a refused one', async () => {
    const alex = await signUp(backend);
    const sessions = [60, 4, 60].map((durationMin) =>
      buildCasualSession(alex.id, [], { durationMin }),
    );
    const writes = sessions.map((session) => createPut('sessions', session));
    expect((await alex.pushWrites(writes))[1]).toEqual({
      id: writes[1].id,
      ok: false,
      status: 422,
      error: 'invalid_input',
      message: 'Enter a duration from 5 to 600 minutes.',
      field: 'durationMin',
    });
    expect(getIds((await alex.pullHistory()).sessions)).toEqual(getIds([sessions[0], sessions[2]]));
  });

  it('worked case 7: a write retried after a lost reply stores one session', async () => {
    const alex = await signUp(backend);
    const write = createPut('sessions', buildCasualSession(alex.id));
    await alex.saveWrites(write);
    await alex.saveWrites(write);
    expect((await alex.pullHistory()).sessions).toHaveLength(1);
  });

  it('worked case 7: concurrent puts of one session store one session', async () => {
    const alex = await signUp(backend);
    const session = buildCasualSession(alex.id);
    await Promise.all([1, 2, 3].map(() => saveRecord(alex, 'sessions', session)));
    expect((await alex.pullHistory()).sessions).toHaveLength(1);
  });

  it('changes nothing for a write id that was already applied', async () => {
    const alex = await signUp(backend);
    const write = createPut('sessions', buildCasualSession(alex.id));
    const edit = createPut('sessions', { ...write.payload, durationMin: 90 });
    await alex.saveWrites(write, edit, write);
    expect((await pullAfter(alex, () => alex.saveWrites(write))).sessions).toEqual([]);
    expect((await alex.pullHistory()).sessions).toMatchObject([{ durationMin: 90 }]);
  });

  it('applies a refused write when it is sent again after its dependency', async () => {
    const alex = await signUp(backend);
    const partner = buildPartner();
    const write = createPut('sessions', buildCasualSession(alex.id, [partner.id]));
    expect(await alex.pushWrites([write])).toMatchObject([{ status: 424 }]);
    await alex.saveWrites(createPut('partners', partner), write);
    expect((await alex.pullHistory()).sessions).toHaveLength(1);
  });

  it('refuses a put that arrives after the delete of its record', async () => {
    const alex = await signUp(backend);
    const session = buildCasualSession(alex.id);
    await alex.saveWrites(createDelete('sessions', session.id));
    expect(await alex.pushWrites([createPut('sessions', session)])).toMatchObject([
      { status: 410 },
    ]);
  });

  it('reads UUIDs in either case', async () => {
    const alex = await signUp(backend);
    const write = createPut('partners', buildPartner());
    const id = write.id.toUpperCase();
    const payload = { ...write.payload, id: write.payload.id.toUpperCase() };
    expect(await alex.pushWrites([{ ...write, id, payload }])).toEqual([{ id, ok: true }]);
    expect(getIds((await alex.pullHistory()).partners)).toEqual([write.payload.id]);
  });

  it.each([
    ['an id that is no UUID', { id: 'w1' }],
    ['an unknown table', { table: 'courts' }],
    ['an unknown op', { op: 'patch' }],
    ['a delete of a user', { op: 'delete' }],
  ])('refuses a write with %s', async (_name, fields) => {
    const alex = await signUp(backend);
    expect(await alex.pushWrites([{ ...createPut('users', {}), ...fields }])).toMatchObject([
      { ok: false, status: 422 },
    ]);
  });

  it.each([
    [0, 200],
    [200, 200],
    [201, 413],
  ])('answers a call of %i writes with %i', async (length, status) => {
    const alex = await signUp(backend);
    const writes = Array.from({ length }, () => createPut('users', { healthSync: true }));
    expect((await alex.sendRequest('POST', '/sync', writes)).status).toBe(status);
  });

  it('refuses a body that is no array', async () => {
    expect((await (await signUp(backend)).sendRequest('POST', '/sync', {})).status).toBe(422);
  });
}
