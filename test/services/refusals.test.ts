import { DAY_MS, ROUND_ROBIN_ENDED } from '@dinkbook/core';
import { describe, expect, it } from 'vitest';

import { createDelete, createPut } from '../support/apiClient';
import { finishRoundRobin } from '../support/apiClientPayloads';
import {
  discardOnlyRefusedWrite,
  editSession,
  findServerSession,
  logSession,
  savePartner,
  scoreMatch,
  setUpServer,
  startRoundRobin,
} from './harness';

const { createSignedInDevice } = setUpServer();

describe('an edit that the server finds invalid', () => {
  async function createRefusedEdit() {
    const device = await createSignedInDevice();
    const session = await logSession(device);
    await device.sync();
    device.setOnline(false);
    device.clock.advanceTime(DAY_MS);
    const futureStart = new Date(device.clock.getNowMs()).toISOString();
    await editSession(device, session.id, { startedAt: futureStart, durationMin: 90 });
    await device.sync();
    return { device, session };
  }

  it('stays visible, flagged with the reason', async () => {
    const { device, session } = await createRefusedEdit();

    expect(device.account.store.getSession(session.id).durationMin).toBe(90);
    expect(device.getSnapshot().refusedWrites).toMatchObject([{ refusal: { field: 'startedAt' } }]);
  });

  it('is replaced by its fix', async () => {
    const { device, session } = await createRefusedEdit();

    await editSession(device, session.id, { startedAt: session.startedAt });
    expect(device.getSnapshot().refusedWrites).toEqual([]);
    await device.sync();

    expect((await findServerSession(device, session.id)).durationMin).toBe(90);
  });

  it('gives way to the server copy for good after Discard', async () => {
    const { device, session } = await createRefusedEdit();

    await discardOnlyRefusedWrite(device);
    await device.launch();

    expect(device.account.store.getSession(session.id).durationMin).toBe(session.durationMin);
    expect(device.getSnapshot().syncStates.size).toBe(0);
  });
});

describe('a change that another device has overtaken', () => {
  async function createSyncedRoundRobin() {
    const device = await createSignedInDevice();
    const session = await startRoundRobin(device);
    await device.sync();
    return { device, session };
  }

  it('removes a deleted session, and lists the reason', async () => {
    const { device, session } = await createSyncedRoundRobin();
    await scoreMatch(device, session.id, 0);

    await device.api.saveWrites(createDelete('sessions', session.id));
    await device.sync();

    expect(device.account.store.getSession(session.id)).toBeUndefined();
    expect(device.getSnapshot().refusedWrites).toMatchObject([{ refusal: { status: 410 } }]);
  });

  it('shows an ended round robin as ended, flagged with the reason', async () => {
    const { device, session } = await createSyncedRoundRobin();
    await scoreMatch(device, session.id, 0);

    await device.api.saveWrites(createPut('sessions', finishRoundRobin(session)));
    await device.sync();

    expect(device.getSnapshot()).toMatchObject({
      activeRoundRobins: [],
      endedSessions: [{ id: session.id }],
      refusedWrites: [{ refusal: { error: ROUND_ROBIN_ENDED } }],
    });
  });

  it('shows a deleted partner’s link again once the edit that dropped it is discarded', async () => {
    const [device, dana] = [await createSignedInDevice(), await createSignedInDevice()];
    const partner = await savePartner(device, { email: dana.email });
    const { id } = await logSession(device, [partner.id]);
    await device.sync();
    await savePartner(device, { ...partner, email: null });
    await device.api.saveWrites(createDelete('partners', partner.id));
    await device.sync();

    await discardOnlyRefusedWrite(device);

    expect(device.account.store.getSession(id).players[1].userId).toBe(dana.userId);
  });

  it('silently drops the viewer’s flags for a deleted session', async () => {
    const { device, session } = await createSyncedRoundRobin();
    await device.account.actions.updateViewerSessionState({ sessionId: session.id, hidden: true });

    await device.api.saveWrites(createDelete('sessions', session.id));
    await device.sync();

    expect(device.getSnapshot().syncStates.size).toBe(0);
  });
});
