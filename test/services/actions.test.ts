import { randomUUID } from 'node:crypto';

import { PARTNER_NAME_TAKEN, ROUND_ROBIN_ENDED } from '@dinkbook/core';
import { StorageError } from '@dinkbook/mobile/src/services/errors';
import { describe, expect, it, vi } from 'vitest';

import { buildCasualSession, finishRoundRobin } from '../support/apiClientPayloads';
import {
  editSession,
  findKeys,
  getIds,
  getLosingScores,
  logSession,
  savePartner,
  scoreMatch,
  setUpServer,
  startRoundRobin,
} from './harness';

const { createSignedInDevice } = setUpServer();

async function createSharedSession() {
  const [creator, viewer] = [await createSignedInDevice(), await createSignedInDevice()];
  const linkedPartner = await savePartner(creator, { email: viewer.email });
  const guest = await savePartner(creator);
  const session = await logSession(creator, [linkedPartner.id, guest.id]);
  await creator.sync();
  await viewer.sync();
  return { creator, viewer, linkedPartner, guest, session };
}

describe('sessions', () => {
  it('worked case 7: saving twice gives one session', async () => {
    const device = await createSignedInDevice();
    const session = buildCasualSession(device.userId);
    const { saveSession } = device.account.actions;

    await Promise.all([saveSession(session), saveSession(session)]);
    await device.sync();

    expect(getIds(device.getSnapshot().endedSessions)).toEqual([session.id]);
    expect(getIds((await device.api.pullHistory()).sessions)).toEqual([session.id]);
  });

  it('worked case 14: editing the duration keeps the players and the start', async () => {
    const { creator, guest, session } = await createSharedSession();
    await creator.account.actions.deletePartner(guest.id);
    await creator.sync();
    const { players, startedAt, utcOffsetMin } = creator.account.store.getSession(session.id);

    await editSession(creator, session.id, { durationMin: 90 });
    await creator.sync();

    const [storedSession] = (await creator.api.pullHistory()).sessions;
    expect(storedSession).toMatchObject({ players, startedAt, utcOffsetMin, durationMin: 90 });
  });

  it('applies rapid updates in call order', async () => {
    const device = await createSignedInDevice();
    const { id } = await startRoundRobin(device);

    await Promise.all([0, 1, 2].map((index) => scoreMatch(device, id, index, index)));

    expect(getLosingScores(device.account.store.getSession(id))).toEqual([0, 1, 2]);
  });

  it('refuses invalid input with its field, and stores nothing', async () => {
    const device = await createSignedInDevice();

    const saving = logSession(device, [], { durationMin: 601 });

    await expect(saving).rejects.toMatchObject({ refusal: { field: 'durationMin' } });
    expect(findKeys(device, '/writes/')).toEqual([]);
  });

  it('refuses to reopen an ended round robin', async () => {
    const device = await createSignedInDevice();
    const session = await startRoundRobin(device);
    await device.account.actions.saveSession(finishRoundRobin(session));

    await expect(device.account.actions.saveSession(session)).rejects.toMatchObject({
      refusal: { error: ROUND_ROBIN_ENDED },
    });
  });

  it('refuses to save a deleted session', async () => {
    const device = await createSignedInDevice();
    const session = await logSession(device);
    await device.account.actions.deleteSession(session.id);

    await expect(device.account.actions.saveSession(session)).rejects.toMatchObject({
      refusal: { status: 410 },
    });
  });

  it('lets only the creator edit or delete', async () => {
    const { viewer, session } = await createSharedSession();
    const forbidden = { refusal: { status: 403 } };

    await expect(editSession(viewer, session.id, {})).rejects.toMatchObject(forbidden);
    await expect(viewer.account.actions.deleteSession(session.id)).rejects.toMatchObject(forbidden);
  });

  it('keeps a hidden session hidden when its creator edits it', async () => {
    const { creator, viewer, session } = await createSharedSession();
    await viewer.account.actions.updateViewerSessionState({ sessionId: session.id, hidden: true });

    await editSession(creator, session.id, { durationMin: 90 });
    await creator.sync();
    await viewer.sync();

    expect(viewer.getSnapshot().endedSessions).toMatchObject([{ hidden: true, durationMin: 90 }]);
  });

  it('never publishes a session without its Health opt-out', async () => {
    const device = await createSignedInDevice();
    const listener = vi.fn(() => device.getSnapshot().endedSessions[0].healthOptOut);
    device.account.store.subscribe(listener);
    const session = buildCasualSession(device.userId);

    await device.account.actions.saveSession(session, { healthOptOut: true });
    await editSession(device, session.id, { durationMin: 90 });
    await device.sync();

    expect(listener).toHaveReturnedWith(true);
    expect(listener).not.toHaveReturnedWith(false);
  });
});

describe('a disk that refuses', () => {
  it('rejects the save and leaves the snapshot unchanged', async () => {
    const device = await createSignedInDevice();
    const snapshot = device.getSnapshot();
    device.storage.shouldReject = ({ method }) => method === 'setItem';

    await expect(logSession(device)).rejects.toThrow(StorageError);

    expect(device.getSnapshot()).toBe(snapshot);
  });

  it('keeps no part of a save whose second write is refused', async () => {
    const device = await createSignedInDevice();
    let setItemCount = 0;
    device.storage.shouldReject = ({ method }) => method === 'setItem' && ++setItemCount === 2;
    const session = buildCasualSession(device.userId);

    const saving = device.account.actions.saveSession(session, { healthOptOut: true });
    await expect(saving).rejects.toThrow(StorageError);
    await device.launch();

    expect(device.getSnapshot().endedSessions).toEqual([]);
  });
});

describe('partners', () => {
  it('refuses a name that differs only in case and spacing', async () => {
    const device = await createSignedInDevice();
    await savePartner(device, { name: 'Dana' });

    await expect(savePartner(device, { name: ' dANA ' })).rejects.toMatchObject({
      refusal: { error: PARTNER_NAME_TAKEN, field: 'name' },
    });
  });

  it('refuses the owner’s own e-mail', async () => {
    const device = await createSignedInDevice();

    await expect(savePartner(device, { email: device.email.toUpperCase() })).rejects.toMatchObject({
      refusal: { field: 'email' },
    });
  });

  it('syncs two names that were swapped offline', async () => {
    const device = await createSignedInDevice();
    const first = await savePartner(device, { name: 'Dana' });
    const second = await savePartner(device, { name: 'Sam' });
    await device.sync();

    await savePartner(device, { ...first, name: 'Temporary' });
    await savePartner(device, { ...second, name: 'Dana' });
    await savePartner(device, { ...first, name: 'Sam' });
    await device.sync();

    const { partners } = await device.api.pullHistory();
    const namesById = Object.fromEntries(partners.map(({ id, name }) => [id, name]));
    expect(namesById).toEqual({ [first.id]: 'Sam', [second.id]: 'Dana' });
  });

  it.each([
    { wasWrongPerson: false, expectedCount: 1 },
    { wasWrongPerson: true, expectedCount: 0 },
  ])(
    'leaves the linked player $expectedCount sessions when wasWrongPerson is $wasWrongPerson',
    async ({ wasWrongPerson, expectedCount }) => {
      const { creator, viewer, linkedPartner } = await createSharedSession();

      await creator.account.actions.deletePartner(linkedPartner.id, { wasWrongPerson });
      await creator.sync();
      await viewer.sync();

      expect(viewer.getSnapshot().endedSessions).toHaveLength(expectedCount);
    },
  );
});

describe('people', () => {
  it('refuses an alias between two people of one session', async () => {
    const device = await createSignedInDevice();
    const [first, second] = [await savePartner(device), await savePartner(device)];
    await logSession(device, [first.id, second.id]);

    const joining = device.account.actions.createPersonAlias(first.id, second.id);

    await expect(joining).rejects.toMatchObject({ refusal: { error: 'alias_same_session' } });
  });

  it('syncs an alias from a guest of a shared session', async () => {
    const { viewer, guest } = await createSharedSession();
    const ownPartner = await savePartner(viewer);

    await viewer.account.actions.createPersonAlias(guest.id, ownPartner.id);
    await viewer.sync();

    expect((await viewer.api.pullHistory()).personAliases).toMatchObject([
      { fromPartnerId: guest.id, toPartnerId: ownPartner.id },
    ]);
  });

  it('unhides one creator and keeps another hidden', async () => {
    const device = await createSignedInDevice();
    const [firstId, secondId] = [randomUUID(), randomUUID()];
    const { setCreatorHidden } = device.account.actions;

    await Promise.all([setCreatorHidden(firstId, true), setCreatorHidden(secondId, true)]);
    await setCreatorHidden(firstId, false);

    expect(device.getSnapshot().user.hiddenCreatorIds).toEqual([secondId]);
  });
});
