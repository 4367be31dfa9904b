import { randomUUID } from 'node:crypto';

import { SECOND_MS } from '@dinkbook/core';
import { expect, it } from 'vitest';

import { createDelete, signUp } from '../support/apiClient';
import {
  buildCasualSession,
  buildPlayer,
  buildRoundRobin,
  finishRoundRobin,
} from '../support/apiClientPayloads';
import { addPartner, createSharedSession, logSession, putRecord, saveRecord } from './scenarios';

const setHidden = (client, session, hidden) =>
  saveRecord(client, 'session_players', { sessionId: session.id, hidden });

async function suggestCourt(author) {
  const suggestion = { name: 'Elm Park', address: '1 Elm St' };
  return (await author.requestBody('POST', '/courts', suggestion)).court;
}

export function defineSessionTests(backend) {
  async function startRoundRobin() {
    const alex = await signUp(backend);
    const partnerIds = [(await addPartner(alex)).id, (await addPartner(alex)).id];
    return {
      alex,
      session: await saveRecord(alex, 'sessions', buildRoundRobin(alex.id, partnerIds)),
    };
  }

  it('stores a session that has only the required fields', async () => {
    const alex = await signUp(backend, { displayName: 'Alex' });
    const player = { id: randomUUID(), userId: alex.id };
    const fields = { id: randomUUID(), kind: 'casual', utcOffsetMin: -480, durationMin: 55 };
    await saveRecord(alex, 'sessions', {
      ...fields,
      startedAt: '2025-01-31T18:30:00-08:00',
      players: [player],
    });

    const now = new Date(backend.clock.getNowMs()).toISOString();
    expect((await alex.pullHistory()).sessions).toEqual([
      {
        ...fields,
        startedAt: '2025-02-01T02:30:00.000Z',
        creatorId: alex.id,
        courtId: null,
        courtText: null,
        courtName: null,
        setsWon: null,
        setsLost: null,
        roundRobin: null,
        createdAt: now,
        updatedAt: now,
        hidden: false,
        healthWritten: false,
        healthOptOut: false,
        healthWorkoutId: null,
        healthWorkoutInterval: null,
        players: [
          { ...player, name: 'Alex', partnerId: null, partnerDeleted: false, opponent: false },
        ],
      },
    ]);
  });

  it('returns a round robin as it was last put', async () => {
    const { alex, session } = await startRoundRobin();
    const { roundRobin } = finishRoundRobin(session);
    roundRobin.lastScoredAt = '2025-03-01T17:50:00.000Z';
    await saveRecord(alex, 'sessions', { ...session, roundRobin });
    expect((await alex.pullHistory()).sessions[0].roundRobin).toEqual(roundRobin);
  });

  it('moves updatedAt on an edit, and not createdAt', async () => {
    const { alex, session } = await startRoundRobin();
    backend.clock.advanceTime(SECOND_MS);
    await saveRecord(alex, 'sessions', session);
    const [{ createdAt, updatedAt }] = (await alex.pullHistory()).sessions;
    expect(Date.parse(updatedAt) - Date.parse(createdAt)).toBe(SECOND_MS);
  });

  it('refuses to reopen an ended round robin', async () => {
    const { alex, session } = await startRoundRobin();
    await saveRecord(alex, 'sessions', finishRoundRobin(session));
    expect(await putRecord(alex, 'sessions', session)).toMatchObject({ status: 409 });
  });

  it('refuses to turn a round robin into a casual session', async () => {
    const { alex, session } = await startRoundRobin();
    const edit = { ...session, kind: 'casual', roundRobin: null };
    expect(await putRecord(alex, 'sessions', edit)).toMatchObject({ status: 422, field: 'kind' });
  });

  it('refuses an edit of a deleted session', async () => {
    const { alex, session } = await startRoundRobin();
    await alex.saveWrites(createDelete('sessions', session.id));
    expect(await putRecord(alex, 'sessions', session)).toMatchObject({ status: 410 });
  });

  it('keeps the identity of a stored player row', async () => {
    const { alex, dana, partner, session } = await createSharedSession(backend);
    const players = session.players.with(1, {
      ...session.players[1],
      partnerId: (await addPartner(alex)).id,
    });
    await saveRecord(alex, 'sessions', { ...session, players });
    expect((await alex.pullHistory()).sessions[0].players[1]).toMatchObject({
      partnerId: partner.id,
      userId: dana.id,
    });
  });

  it('sends a session once to an account that is in it twice', async () => {
    const alex = await signUp(backend);
    const { email, pullHistory } = await signUp(backend);
    await logSession(alex, [await addPartner(alex, { email }), await addPartner(alex, { email })]);
    expect((await pullHistory()).sessions).toHaveLength(1);
  });

  it('stores text that looks like SQL as text', async () => {
    const alex = await signUp(backend);
    const text = `'); $1 $id $$ ? :id \\ "x" 🏓`;
    await saveRecord(alex, 'users', { displayName: text });
    await logSession(alex, [await addPartner(alex, { name: text })], { courtText: text });
    expect((await alex.pullHistory()).sessions).toMatchObject([
      { courtName: text, players: [{ name: text }, { name: text }] },
    ]);
  });

  it('names a session after its directory court', async () => {
    const alex = await signUp(backend);
    const court = await suggestCourt(alex);
    await logSession(alex, [], { courtId: court.id, courtText: 'Elm' });
    expect((await alex.pullHistory()).sessions).toMatchObject([
      { courtId: court.id, courtName: 'Elm Park' },
    ]);
  });

  it.each(['Elm Park', null])(
    'refuses a court id that never existed, with the court text %j',
    async (courtText) => {
      const alex = await signUp(backend);
      const session = buildCasualSession(alex.id, [], { courtId: randomUUID(), courtText });
      expect(await putRecord(alex, 'sessions', session)).toMatchObject({ status: 424 });
    },
  );

  it('keeps a session under its court text when the suggestion’s author was deleted', async () => {
    const [alex, dana] = [await signUp(backend), await signUp(backend)];
    const court = await suggestCourt(alex);
    await alex.requestBody('DELETE', '/me');
    await logSession(dana, [], { courtId: court.id, courtText: 'Elm' });
    expect((await dana.pullHistory()).sessions).toMatchObject([
      { courtId: null, courtName: 'Elm' },
    ]);
  });

  it('keeps a session hidden when its creator edits it', async () => {
    const { alex, dana, session } = await createSharedSession(backend);
    await setHidden(dana, session, true);
    await saveRecord(alex, 'sessions', { ...session, durationMin: 90 });
    expect((await dana.pullHistory()).sessions).toMatchObject([{ durationMin: 90, hidden: true }]);
  });

  it('keeps a session hidden, until restored, for a player who is removed and added again', async () => {
    const { alex, dana, partner, session } = await createSharedSession(backend);
    const [creator] = session.players;
    await setHidden(dana, session, true);
    await saveRecord(alex, 'sessions', { ...session, players: [creator] });
    await saveRecord(alex, 'sessions', {
      ...session,
      players: [creator, buildPlayer({ partnerId: partner.id })],
    });
    expect((await dana.pullHistory()).sessions).toMatchObject([
      { hidden: true, players: [{}, {}] },
    ]);

    await setHidden(dana, session, false);
    expect((await dana.pullHistory()).sessions).toMatchObject([{ hidden: false }]);
  });

  it('changes only the viewer fields that a put holds', async () => {
    const { alex, session } = await startRoundRobin();
    const health = {
      healthWritten: true,
      healthWorkoutId: 'A1',
      healthWorkoutInterval: 'start/end',
    };
    await saveRecord(alex, 'session_players', { sessionId: session.id, ...health });
    await saveRecord(alex, 'session_players', { sessionId: session.id, healthWorkoutId: null });
    expect((await alex.pullHistory()).sessions).toMatchObject([
      { ...health, healthWorkoutId: null },
    ]);
  });
}
