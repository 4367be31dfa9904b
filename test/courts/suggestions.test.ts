import { randomUUID } from 'node:crypto';

import { approveCourt, rejectCourt } from '@dinkbook/server/src/courts/reviewSuggestions';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { logSession, saveRecord } from '../contract/scenarios';
import { overlapActions } from '../server/support/blockCommits';
import { createPut, signUp } from '../support/apiClient';
import { buildCasualSession, buildPartner } from '../support/apiClientPayloads';
import { startTestServer } from '../support/testServer';
import { importCsv } from './importCsv';

const SPRINGFIELD = { lat: 39.8, lng: -89.645 };

let server;
let author;
let otherPlayer;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  [author, otherPlayer] = [await signUp(server), await signUp(server)];
});

afterAll(() => server.stop());

function buildSuggestion(overrides = {}) {
  return { name: `Barn ${randomUUID()}`, address: '1 Elm St, Springfield', ...overrides };
}

async function suggestCourt(suggestion = buildSuggestion()) {
  return (await author.requestBody('POST', '/courts', suggestion)).court;
}

async function searchCourts(player, text) {
  return (await player.requestBody('GET', `/courts?q=${encodeURIComponent(text)}`)).courts;
}

async function importCourt(sourceId, name) {
  const row = `${sourceId},${name},Peoria,IL,40.7,-89.6`;
  await importCsv(server.database, `source_id,name,city,region,lat,lng\n${row}`);
  return (await searchCourts(author, name))[0];
}

/** Has `author` log a session with `otherPlayer`, and returns the latter's cursor after it. */
async function logSharedSession(courtId) {
  const partner = buildPartner({ email: otherPlayer.email });
  const session = buildCasualSession(author.id, [partner.id], { courtId, courtText: null });
  await author.saveWrites(createPut('partners', partner), createPut('sessions', session));
  return (await otherPlayer.pullHistory()).cursor;
}

describe('a suggestion', () => {
  it('is stored as a pending court without coordinates', async () => {
    const suggestion = buildSuggestion({ bookingUrl: 'https://example.com/b', indoor: 'both' });

    expect(await author.sendRequest('POST', '/courts', suggestion)).toMatchObject({
      status: 201,
      body: { court: { ...suggestion, status: 'pending', lat: null, lng: null } },
    });
  });

  it('is seen by its author alone, even if it claims to be approved', async () => {
    const court = await suggestCourt(buildSuggestion({ status: 'approved', ...SPRINGFIELD }));

    expect(await searchCourts(author, court.name)).toEqual([court]);
    expect(await searchCourts(otherPlayer, court.name)).toEqual([]);
  });

  it('is stored once when it is sent twice', async () => {
    const suggestion = buildSuggestion();
    await Promise.all([suggestCourt(suggestion), suggestCourt(suggestion)]);

    expect(await searchCourts(author, suggestion.name)).toHaveLength(1);
  });

  it.each([
    ['no name', { name: ' ' }],
    ['no address', { address: undefined }],
    ['a long address', { address: 'a'.repeat(201) }],
    ['an http link', { bookingUrl: 'http://example.com' }],
    ['a long link', { bookingUrl: `https://example.com/${'a'.repeat(2000)}` }],
    ['an unknown type', { indoor: 'roofed' }],
  ])('is refused for %s', async (_variant, overrides) => {
    const response = await author.sendRequest('POST', '/courts', buildSuggestion(overrides));

    expect(response.status).toBe(422);
  });

  it('accepts a name that Unicode normalisation makes far longer', async () => {
    const name = '\ufdfa'.repeat(200);

    expect(await suggestCourt(buildSuggestion({ name }))).toMatchObject({ name });
  });

  it('is refused after 20 in a day', async () => {
    for (let count = 0; count < 20; count++) await suggestCourt();

    const response = await author.sendRequest('POST', '/courts', buildSuggestion());

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('is found by everyone, with coordinates, once it is approved', async () => {
    const { id, name } = await suggestCourt();

    await approveCourt(server.database, id, SPRINGFIELD);

    expect(await searchCourts(otherPlayer, name)).toMatchObject([
      { id, status: 'approved', ...SPRINGFIELD },
    ]);
  });

  it('is still found by its state’s name after an import has matched it', async () => {
    const { id, name } = await suggestCourt();
    await approveCourt(server.database, id, { lat: 39.7, lng: -89.7 });

    await importCsv(server.database, 'name,lat,lng,courts_count\n,39.7,-89.7,4');

    expect(await searchCourts(author, `${name} Illinois`)).toMatchObject([{ id, courtsCount: 4 }]);
  });

  it('cannot be rejected once it is approved', async () => {
    const { id } = await suggestCourt();
    await approveCourt(server.database, id, SPRINGFIELD);

    await expect(rejectCourt(server.database, id)).rejects.toThrow('No pending court');
  });

  it('is deleted with its author’s account while it is pending', async () => {
    const { id } = await suggestCourt();

    await author.requestBody('DELETE', '/me');

    expect(await server.database.Court.findByPk(id)).toBeNull();
  });
});

describe('a session at a directory court', () => {
  it('keeps the court when it is approved', async () => {
    const { id, name } = await suggestCourt();
    await logSharedSession(id);

    await approveCourt(server.database, id, SPRINGFIELD);

    expect((await otherPlayer.pullHistory()).sessions).toMatchObject([
      { courtId: id, courtName: name },
    ]);
  });

  it('is sent again with the name as free text when the court is rejected', async () => {
    const { id, name } = await suggestCourt();
    const cursor = await logSharedSession(id);

    await rejectCourt(server.database, id);

    expect((await otherPlayer.pullHistory(cursor)).sessions).toMatchObject([
      { courtId: null, courtText: name, courtName: name },
    ]);
  });

  it('is sent again when an import renames the court', async () => {
    const { id } = await importCourt('mill', 'Old Mill');
    const cursor = await logSharedSession(id);

    await importCourt('mill', 'New Mill');

    expect((await otherPlayer.pullHistory(cursor)).sessions).toMatchObject([
      { courtId: id, courtName: 'New Mill' },
    ]);
  });

  it('is accepted with its court text when it arrives after the court was rejected', async () => {
    const { id, name } = await suggestCourt();
    await rejectCourt(server.database, id);

    await logSession(author, [], { courtId: id, courtText: name });

    expect((await author.pullHistory()).sessions).toMatchObject([
      { courtId: null, courtName: name },
    ]);
  });

  it('gets the new name when it is saved while an import renames the court', async () => {
    const { id } = await importCourt('dock', 'Old Dock');

    await overlapActions(server.databaseUrl, [
      () => logSession(author, [], { courtId: id, courtText: 'Old Dock' }),
      () => importCourt('dock', 'New Dock'),
    ]);

    expect((await author.pullHistory()).sessions).toMatchObject([{ courtText: 'New Dock' }]);
  });

  it('keeps the new name when a player hides it while an import renames the court', async () => {
    const { id } = await importCourt('pier', 'Old Pier');
    const session = await logSession(author, [], { courtId: id, courtText: 'Old Pier' });

    await overlapActions(server.databaseUrl, [
      () => importCourt('pier', 'New Pier'),
      () => saveRecord(author, 'session_players', { sessionId: session.id, hidden: true }),
    ]);

    expect((await author.pullHistory()).sessions).toMatchObject([
      { courtText: 'New Pier', hidden: true },
    ]);
  });

  it('keeps an approved court when its author deletes their account', async () => {
    const { id, name } = await suggestCourt();
    await approveCourt(server.database, id, SPRINGFIELD);
    const session = buildCasualSession(otherPlayer.id, [], { courtId: id });
    await otherPlayer.saveWrites(createPut('sessions', session));

    await author.requestBody('DELETE', '/me');

    expect((await otherPlayer.pullHistory()).sessions).toMatchObject([
      { courtId: id, courtName: name },
    ]);
  });
});
