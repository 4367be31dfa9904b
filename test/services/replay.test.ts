import { expect, it } from 'vitest';

import { createEmail, createPut, signUp } from '../support/apiClient';
import { buildCasualSession, buildPartner, createPhone } from '../support/apiClientPayloads';
import {
  editSession,
  logSession,
  savePartner,
  scoreMatch,
  setUpServer,
  startRoundRobin,
} from './harness';

const { getServer, createSignedInDevice } = setUpServer();

/** The viewer has a session with a linked partner and a guest, a shared session and an alias. */
async function createSyncedAccount() {
  const device = await createSignedInDevice();
  const dana = await signUp(getServer(), { displayName: 'Dana Kim' });
  const danasPartners = [buildPartner({ email: device.email }), buildPartner()];
  const sharedSession = buildCasualSession(
    dana.id,
    danasPartners.map(({ id }) => id),
  );
  await dana.saveWrites(
    ...danasPartners.map((partner) => createPut('partners', partner)),
    createPut('sessions', sharedSession),
  );
  const linked = await savePartner(device, { name: 'Dana', email: dana.email });
  const guest = await savePartner(device);
  const session = await logSession(device, [linked.id, guest.id]);
  const strangerId = danasPartners[1].id;
  const { actions } = device.account;
  await actions.createPersonAlias(strangerId, guest.id);
  await device.sync();
  return { device, actions, dana, linked, guest, session, sharedSession, strangerId };
}

/** Leaves out the order of records and the timestamps, which only the server decides. */
function getComparableState(device) {
  const { user, partners, personAliases, endedSessions, activeRoundRobins } = device.getSnapshot();
  const records = [user, ...partners, ...personAliases, ...endedSessions, ...activeRoundRobins];
  return Object.fromEntries(
    records.map((record) => [record.id, { ...record, createdAt: null, updatedAt: null }]),
  );
}

const CHANGES = {
  'a new session': ({ device, linked, guest }) =>
    logSession(device, [linked.id, guest.id], { setsWon: 3, courtText: '  Elm  Park ' }),
  'a scored round robin': async ({ device, linked }) =>
    scoreMatch(device, (await startRoundRobin(device, [linked.id])).id, 0),
  'a renamed partner': ({ device, linked }) => savePartner(device, { ...linked, name: 'Dee' }),
  'a changed e-mail': ({ device, linked }) =>
    savePartner(device, { ...linked, email: createEmail() }),
  'a changed e-mail of the same person': ({ device, linked, dana }) =>
    savePartner(device, { ...linked, email: createEmail(), playedWithUserId: dana.id }),
  'a deleted linked partner': ({ actions, linked }) => actions.deletePartner(linked.id),
  'a deleted wrong person': ({ actions, linked }) =>
    actions.deletePartner(linked.id, { wasWrongPerson: true }),
  'a deleted target of an alias': ({ actions, guest }) => actions.deletePartner(guest.id),
  'a session with a partner deleted meanwhile': async ({ device, actions, linked }) => {
    await actions.deletePartner(linked.id);
    await logSession(device, [linked.id]);
  },
  'a second alias for one person': async ({ device, actions, strangerId }) =>
    actions.createPersonAlias(strangerId, (await savePartner(device)).id),
  'a deleted alias': ({ device, actions }) =>
    actions.deletePersonAlias(device.getSnapshot().personAliases[0].id),
  'a hidden session': ({ actions, sharedSession }) =>
    actions.updateViewerSessionState({ sessionId: sharedSession.id, hidden: true }),
  'a new display name and phone': ({ actions }) =>
    actions.updateUser({ displayName: 'Alex', phone: createPhone() }),
  'an edit of a session with a former player': async ({ device, dana, session }) => {
    await dana.requestBody('DELETE', '/me');
    await device.sync();
    await editSession(device, session.id, { durationMin: 90 });
  },
  'an edit of a session at a renamed directory court': async ({ device, session }) => {
    const suggestion = { name: 'Elm Park', address: '1 Elm St', bookingUrl: null, indoor: 'both' };
    const { id: courtId } = await device.account.requests.suggestCourt(suggestion);
    await editSession(device, session.id, { courtId, courtText: 'Its earlier name' });
    await device.sync();
    await editSession(device, session.id, { durationMin: 90 });
  },
};

it.each(Object.keys(CHANGES))('shows %s offline as the server will return it', async (name) => {
  const account = await createSyncedAccount();
  const stateBefore = getComparableState(account.device);

  await CHANGES[name](account);
  const replayedState = getComparableState(account.device);
  await account.device.sync();

  expect(account.device.getSnapshot().syncStates.size).toBe(0);
  expect(replayedState).not.toEqual(stateBefore);
  expect(replayedState).toEqual(getComparableState(account.device));
});
