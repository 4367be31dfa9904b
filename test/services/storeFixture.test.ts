import { PARTNER_NAME_TAKEN } from '@dinkbook/core';
import { describe, expect, it } from 'vitest';

import storedItems from '../fixtures/store-v1.json';
import { createMemoryStorage, createMemoryTokenStore } from '../support/memoryStorage';
import { createTestDevice } from '../support/testDevice';

// The fixture is what release 1.0.0 left on a phone. A new format gets a new file beside it.
async function openFixture() {
  const storage = createMemoryStorage(Object.entries(storedItems));
  const tokenStore = createMemoryTokenStore('token');
  const device = createTestDevice({ url: '' }, { storage, tokenStore });
  await device.launch();
  return device;
}

describe('a store of format 1', () => {
  it('opens as a complete copy', async () => {
    const { account } = await openFixture();

    expect(account.sync.getSnapshot().hasCompletedFirstPull).toBe(true);
  });

  it('shows the sessions with the queued writes on top', async () => {
    const { endedSessions, activeRoundRobins, syncStates } = (await openFixture()).getSnapshot();

    const summaries = [...endedSessions, ...activeRoundRobins].map((session) => [
      session.courtName,
      {
        names: session.players.map(({ name }) => name).join(', '),
        scores: session.roundRobin?.matches.map(({ scoreB }) => scoreB),
        hidden: session.hidden,
        status: syncStates.get(session.id)?.status,
      },
    ]);

    const names = 'Alex R, Dana, Sam';
    expect(Object.fromEntries(summaries)).toEqual({
      'Synced court': { names, scores: [7, 7, 7], hidden: false },
      'Live court': { names, scores: [7, null, null], hidden: false, status: 'pending' },
      'Waiting court': { names: 'Alex R, priya', hidden: false, status: 'pending' },
      'Shared court': { names: 'Dana Kim, Alex R, Samuel', hidden: true, status: 'pending' },
    });
  });

  it('keeps the partners, the alias, the refusal and the preferences', async () => {
    const { partners, ...snapshot } = (await openFixture()).getSnapshot();

    expect(partners.map(({ name }) => name).sort()).toEqual(['Dana', 'Priya', 'Sam', 'priya']);
    expect(snapshot).toMatchObject({
      personAliases: [{ toPartnerId: partners.find(({ name }) => name === 'Sam').id }],
      refusedWrites: [{ refusal: { error: PARTNER_NAME_TAKEN } }],
      preferences: { gameTarget: 15 },
    });
  });
});
