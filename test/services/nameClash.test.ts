import { FORMER_PARTNER_NAME, PARTNER_NAME_TAKEN } from '@dinkbook/core';
import { describe, expect, it } from 'vitest';

import { createDelete, createPut } from '../support/apiClient';
import { buildPartner } from '../support/apiClientPayloads';
import { dropResponse } from '../support/testDeviceNetwork';
import {
  discardOnlyRefusedWrite,
  editSession,
  findKeys,
  findServerSession,
  getIds,
  logSession,
  savePartner,
  setUpServer,
  startRoundRobin,
} from './harness';

const { createSignedInDevice } = setUpServer();

/** Two offline devices each add a "Dana" and play with her. The phone syncs first. */
async function createNameClash(refusedPartnerFields = {}) {
  const phone = await createSignedInDevice();
  const tablet = await createSignedInDevice({ email: phone.email });
  const existing = await savePartner(phone, { name: 'Dana' });
  const phoneSession = await logSession(phone, [existing.id]);
  const refused = await savePartner(tablet, { name: 'dana', ...refusedPartnerFields });
  const waitingSession = await startRoundRobin(tablet, [refused.id]);
  await phone.sync();
  await tablet.sync();
  return { tablet, existing, refused, phoneSession, waitingSession };
}

describe('a clash of partner names', () => {
  it('worked case 13: both sessions survive a restart, and the clash is flagged', async () => {
    const { tablet, refused, phoneSession, waitingSession } = await createNameClash();

    await tablet.launch();

    const { endedSessions, activeRoundRobins, syncStates } = tablet.getSnapshot();
    expect(getIds(endedSessions)).toEqual([phoneSession.id]);
    expect(getIds(activeRoundRobins)).toEqual([waitingSession.id]);
    expect(syncStates.get(refused.id)).toMatchObject({ refusal: { error: PARTNER_NAME_TAKEN } });
    expect(syncStates.get(waitingSession.id)).toEqual({ status: 'pending' });
  });

  it('worked case 13: a rename lets the waiting session through', async () => {
    const { tablet, refused, waitingSession } = await createNameClash();

    await savePartner(tablet, { ...refused, name: 'Dana K' });
    await tablet.sync();

    expect((await findServerSession(tablet, waitingSession.id)).players[1].name).toBe('Dana K');
    expect([...findKeys(tablet, '/writes/'), ...findKeys(tablet, '/refusals/')]).toEqual([]);
  });

  it('worked case 13: using the existing partner moves the waiting session', async () => {
    const { tablet, existing, refused, waitingSession } = await createNameClash();
    await tablet.launch();

    await tablet.account.actions.replaceRefusedPartner(refused.id, existing.id);
    const shownPlayers = tablet.account.store.getSession(waitingSession.id).players;
    await tablet.sync();

    expect(shownPlayers[1]).toMatchObject({ partnerId: existing.id, name: 'Dana' });
    expect((await findServerSession(tablet, waitingSession.id)).players).toEqual(shownPlayers);
    expect(tablet.getSnapshot().syncStates.size).toBe(0);
  });

  it('gives the existing partner the e-mail that was typed for the refused one', async () => {
    const dana = await createSignedInDevice();
    const { tablet, existing, refused } = await createNameClash({ email: dana.email });

    await tablet.account.actions.replaceRefusedPartner(refused.id, existing.id);
    await tablet.sync();

    expect((await dana.api.pullHistory()).sessions).toHaveLength(2);
  });

  it('leaves one row in a casual session that named both partners', async () => {
    const { tablet, existing, refused } = await createNameClash();
    const { id } = await logSession(tablet, [existing.id, refused.id]);

    await tablet.account.actions.replaceRefusedPartner(refused.id, existing.id);
    await tablet.sync();

    const { players } = await findServerSession(tablet, id);
    expect(players.map(({ partnerId }) => partnerId)).toEqual([null, existing.id]);
  });

  it('only drops a refused rename when the existing partner is chosen', async () => {
    const device = await createSignedInDevice();
    const partner = await savePartner(device, { name: 'Dan' });
    const existing = buildPartner({ name: 'Dana' });
    await device.api.saveWrites(createPut('partners', existing));
    await savePartner(device, { ...partner, name: 'Dana' });
    await device.sync();
    const { id } = await logSession(device, [partner.id]);

    await device.account.actions.replaceRefusedPartner(partner.id, existing.id);

    expect(device.account.store.getSession(id).players[1].name).toBe('Dan');
    expect(device.getSnapshot().refusedWrites).toEqual([]);
  });

  it('refuses to use the existing partner when both are in one round robin', async () => {
    const { tablet, existing, refused } = await createNameClash();
    await startRoundRobin(tablet, [existing.id, refused.id]);

    const replacing = tablet.account.actions.replaceRefusedPartner(refused.id, existing.id);

    await expect(replacing).rejects.toThrow('Rename this one instead');
  });

  it('syncs the waiting session with a former partner after Discard', async () => {
    const { tablet, waitingSession } = await createNameClash();

    await discardOnlyRefusedWrite(tablet);
    await tablet.sync();

    const { players } = await findServerSession(tablet, waitingSession.id);
    expect(players[1].name).toBe(FORMER_PARTNER_NAME);
    expect(tablet.getSnapshot().syncStates.size).toBe(0);
  });

  it('keeps a partner whose refused rename is discarded before its creation is pulled', async () => {
    const device = await createSignedInDevice();
    await device.api.saveWrites(createPut('partners', buildPartner({ name: 'Dana' })));
    const partner = await savePartner(device, { name: 'Dan' });
    await logSession(device, [partner.id]);
    await savePartner(device, { ...partner, name: 'Dana' });
    device.network.interceptOnce('/history', dropResponse);
    await device.account.sync.syncNow();
    await device.launch();

    await discardOnlyRefusedWrite(device);

    expect(device.getSnapshot().partners).toMatchObject([{ name: 'Dan' }]);
  });

  it('sends only the writes that do not depend on the refused partner', async () => {
    const { tablet } = await createNameClash();
    const { id } = await logSession(tablet);
    tablet.network.requests.length = 0;

    await tablet.sync();

    expect(tablet.network.getPushedBatches()).toMatchObject([[{ payload: { id } }]]);
  });

  it('lets a session through once the refused partner is taken out of it', async () => {
    const { tablet, refused } = await createNameClash();
    const session = await logSession(tablet, [refused.id]);
    await tablet.launch();

    await editSession(tablet, session.id, { players: session.players.slice(0, 1) });
    await tablet.sync();

    expect((await findServerSession(tablet, session.id)).players).toHaveLength(1);
  });

  it('keeps the link of a partner added from a shared session through a rename', async () => {
    const [creator, viewer] = [await createSignedInDevice(), await createSignedInDevice()];
    await logSession(creator, [(await savePartner(creator, { email: viewer.email })).id]);
    await creator.sync();
    const { id } = await savePartner(viewer, { name: 'Alex', playedWithUserId: creator.userId });
    await viewer.api.saveWrites(createPut('partners', buildPartner({ name: 'Alex' })));
    await viewer.sync();

    await savePartner(viewer, { id, name: 'Alex R' });
    await viewer.sync();

    expect((await viewer.api.pullHistory()).partners).toContainEqual(
      expect.objectContaining({ name: 'Alex R', linkedUserId: creator.userId }),
    );
  });

  it('does not let a repeated request undo the rename that followed a clash', async () => {
    const device = await createSignedInDevice();
    const existing = buildPartner({ name: 'Dana' });
    await device.api.saveWrites(createPut('partners', existing));
    const partner = await savePartner(device, { name: 'Dana' });
    await savePartner(device, { ...partner, name: 'Dana K' });
    device.network.interceptOnce('/sync', dropResponse);

    await device.account.sync.syncNow();
    await device.api.saveWrites(createDelete('partners', existing.id));
    await device.sync();

    expect(device.getSnapshot().partners).toMatchObject([{ name: 'Dana K' }]);
  });
});
