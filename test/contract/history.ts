import { expect, it } from 'vitest';

import { createDelete, createPut, signUp } from '../support/apiClient';
import { buildCasualSession } from '../support/apiClientPayloads';
import { createSharedSession, getIds, pullAfter, saveRecord } from './scenarios';

const getPlayerNames = ({ sessions }) => sessions[0].players.map((player) => player.name);

export function defineHistoryTests(backend) {
  it('sends only the user when nothing is new', async () => {
    const { alex } = await createSharedSession(backend);
    const { cursor, user } = await alex.pullHistory();
    expect(await alex.pullPage(cursor)).toEqual({
      cursor,
      more: false,
      user,
      partners: [],
      sessions: [],
      personAliases: [],
      removed: [],
    });
  });

  it('sends 501 records as a page of 500 and a page of 1', async () => {
    const alex = await signUp(backend);
    const sessions = Array.from({ length: 501 }, () => buildCasualSession(alex.id));
    const writes = sessions.map((session) => createPut('sessions', session));
    while (writes.length > 0) await alex.saveWrites(...writes.splice(0, 200));

    const firstPage = await alex.pullPage();
    const lastPage = await alex.pullPage(firstPage.cursor);
    expect([firstPage.sessions.length, firstPage.more, lastPage.more]).toEqual([500, true, false]);
    expect(getIds([...firstPage.sessions, ...lastPage.sessions])).toEqual(getIds(sessions));
  });

  it('names partners for the creator as the creator does', async () => {
    const { alex } = await createSharedSession(backend);
    expect(getPlayerNames(await alex.pullHistory())).toEqual(['Alex', 'Dee', 'Sam']);
  });

  it('names players for others by display name, else as the creator does', async () => {
    const { dana } = await createSharedSession(backend);
    expect(getPlayerNames(await dana.pullHistory())).toEqual(['Alex', 'Dana', 'Sam']);
  });

  it('sends a session again when a player changes their display name', async () => {
    const { alex, dana } = await createSharedSession(backend);
    const page = await pullAfter(dana, () => saveRecord(alex, 'users', { displayName: 'Lex' }));
    expect(getPlayerNames(page)).toEqual(['Lex', 'Dana', 'Sam']);
  });

  it('sends a session again when its creator renames a partner', async () => {
    const { alex, dana, guest } = await createSharedSession(backend);
    const page = await pullAfter(dana, () =>
      saveRecord(alex, 'partners', { ...guest, name: 'Samuel' }),
    );
    expect(getPlayerNames(page)).toEqual(['Alex', 'Dana', 'Samuel']);
  });

  it('reports a deleted session as removed to its other players', async () => {
    const { alex, dana, session } = await createSharedSession(backend);
    const page = await pullAfter(dana, () => alex.saveWrites(createDelete('sessions', session.id)));
    expect(page).toMatchObject({ sessions: [], removed: [{ table: 'sessions', id: session.id }] });
  });

  it('reports a session as removed to a player who is taken out of it', async () => {
    const { alex, dana, session } = await createSharedSession(backend);
    const edit = { ...session, players: session.players.slice(0, 1) };
    const page = await pullAfter(dana, () => saveRecord(alex, 'sessions', edit));
    expect(page).toMatchObject({ sessions: [], removed: [{ table: 'sessions', id: session.id }] });
  });

  it.each(['yesterday', '-1', '999'])(
    'refuses the cursor %s, which it never sent',
    async (since) => {
      const response = await (await signUp(backend)).sendRequest('GET', `/history?since=${since}`);
      expect(response).toMatchObject({ status: 422, body: { error: 'invalid_cursor' } });
    },
  );
}
