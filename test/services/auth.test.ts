import { HOUR_MS } from '@dinkbook/core';
import { NetworkError } from '@dinkbook/mobile/src/services/errors';
import { getWorkoutJournalKey } from '@dinkbook/mobile/src/services/health/workoutJournal';
import { describe, expect, it } from 'vitest';

import { createEmail, signUp } from '../support/apiClient';
import { createPhone } from '../support/apiClientPayloads';
import { dropRequest, dropResponse } from '../support/testDeviceNetwork';
import { getIds, logSession, savePartner, setUpServer, waitUntil } from './harness';

const { getServer, createDevice, createSignedInDevice } = setUpServer();

async function syncUntilSignedOut(device) {
  await device.account.sync.syncNow();
  await waitUntil(() => device.auth.getSnapshot().status === 'signedOut');
}

describe('signing in', () => {
  it('rejects an expired code with the server’s message', async () => {
    const device = await createDevice();
    const email = createEmail();
    await device.launch();
    await device.auth.requestSignInCode(email);
    getServer().clock.advanceTime(HOUR_MS);

    const signingIn = device.auth.signInWithCode(email, getServer().mail.getLatestCode(email));

    await expect(signingIn).rejects.toThrow('Code expired, send a new one');
    expect(device.auth.getSnapshot()).toEqual({ status: 'signedOut', wasTokenRejected: false });
  });

  it('sets the arrival notice for a new account, and keeps it through a restart', async () => {
    const device = await createSignedInDevice();

    await device.launch();

    expect(device.getSnapshot().preferences.showsArrivalNotice).toBe(true);
  });

  it('sets no arrival notice for an existing account', async () => {
    const { email } = await signUp(getServer(), { displayName: 'Alex' });

    const device = await createSignedInDevice({ email });

    expect(device.getSnapshot().preferences.showsArrivalNotice).toBe(false);
  });

  it.each([
    { displayName: 'Alex', expected: true },
    { displayName: null, expected: false },
  ])(
    'sets the first-run preferences to $expected when Apple supplies the name $displayName',
    async ({ displayName, expected }) => {
      const { token, pullHistory } = await signUp(getServer(), { displayName: 'Alex' });
      const { user } = await pullHistory();
      const device = await createDevice();
      device.network.interceptOnce('/auth/apple', () => ({ status: 200, body: { token, user } }));
      await device.launch();

      const credential = { identityToken: 'jwt', authorizationCode: 'code', nonce: 'nonce' };
      await device.auth.signInWithApple({ ...credential, displayName });

      expect(device.getSnapshot().preferences).toMatchObject({
        showsArrivalNotice: expected,
        needsProfileReview: expected,
      });
    },
  );

  it('ignores and clears a token that outlived an uninstall', async () => {
    const device = await createSignedInDevice();
    device.storage.items.clear();

    await device.launch();

    expect(device.auth.getSnapshot().status).toBe('signedOut');
    expect(device.tokenStore.token).toBeNull();
  });

  it('restores the account on a retry after the disk refused a read', async () => {
    const device = await createSignedInDevice();
    const { id } = await logSession(device);
    device.storage.shouldReject = ({ keys }) => keys.some((key) => key.includes('/writes/'));
    await device.launch();
    expect(device.auth.getSnapshot()).toEqual({ status: 'restoreFailed', needsAppUpdate: false });

    device.storage.shouldReject = () => false;
    await device.auth.restoreAccount();

    expect(getIds(device.getSnapshot().endedSessions)).toEqual([id]);
  });
});

describe('a 401', () => {
  async function rejectTokenWithQueuedSessions() {
    const device = await createSignedInDevice();
    const sessions = [await logSession(device), await logSession(device), await logSession(device)];
    await device.api.requestBody('POST', '/auth/sign-out');
    await syncUntilSignedOut(device);
    return { device, sessions };
  }

  it('signs out and stops retrying', async () => {
    const { device } = await rejectTokenWithQueuedSessions();

    expect(device.auth.getSnapshot()).toEqual({ status: 'signedOut', wasTokenRejected: true });
    expect(device.clock.getPendingDelaysMs()).toEqual([]);
  });

  it('worked case 10: the same player signs in, and all three sessions upload', async () => {
    const { device, sessions } = await rejectTokenWithQueuedSessions();
    await device.launch();

    await device.signIn(device.email);
    await device.sync();

    const { pullHistory } = await signUp(getServer(), { email: device.email });
    expect(getIds((await pullHistory()).sessions)).toEqual(getIds(sessions));
  });

  it('worked case 11: another player sees and sends nothing of the first', async () => {
    const { device } = await rejectTokenWithQueuedSessions();
    device.network.requests.length = 0;

    await device.signIn(createEmail());
    await device.sync();

    expect(device.getSnapshot().endedSessions).toEqual([]);
    expect(device.network.getPushedBatches()).toEqual([]);
  });

  it('keeps the queue while another player signs in and out', async () => {
    const { device, sessions } = await rejectTokenWithQueuedSessions();
    await device.signIn(createEmail());
    await device.auth.signOut();

    await device.signIn(device.email);

    expect(getIds(device.getSnapshot().endedSessions)).toEqual(getIds(sessions));
  });
});

describe('signing out', () => {
  it('clears the device without the server', async () => {
    const device = await createSignedInDevice();
    device.network.intercept = dropRequest;

    await Promise.all([logSession(device), device.auth.signOut()]);

    expect(device.auth.getSnapshot()).toEqual({ status: 'signedOut', wasTokenRejected: false });
    expect([...device.storage.items.keys()]).toEqual([]);
    expect(device.tokenStore.token).toBeNull();
  });

  it('revokes the token', async () => {
    const device = await createSignedInDevice();

    await device.auth.signOut();

    const getStatus = async () => (await device.api.sendRequest('GET', '/history')).status;
    await expect.poll(getStatus, { interval: 1, timeout: 20_000 }).toBe(401);
  });

  it('is completed by the next launch when it was interrupted', async () => {
    const device = await createSignedInDevice();
    await logSession(device);
    device.storage.shouldReject = ({ method }) => method === 'removeItems';
    await device.auth.signOut();

    device.storage.shouldReject = () => false;
    await device.launch();

    expect(device.auth.getSnapshot().status).toBe('signedOut');
    expect([...device.storage.items.keys()]).toEqual([]);
  });

  it('stores nothing for an action called afterwards', async () => {
    const device = await createSignedInDevice();
    const { actions } = device.account;
    await device.auth.signOut();

    await expect(actions.updateUser({ displayName: 'Alex' })).rejects.toThrow('stopped');

    expect([...device.storage.items.keys()]).toEqual([]);
  });
});

describe('deleting the account', () => {
  it('clears the device, the workout journal included', async () => {
    const device = await createSignedInDevice();
    device.storage.items.set(getWorkoutJournalKey(device.userId), '[]');

    await device.auth.deleteAccount();

    expect([...device.storage.items.keys()]).toEqual([]);
    expect((await device.api.sendRequest('GET', '/history')).status).toBe(401);
  });

  async function deleteWithLostResponse() {
    const device = await createSignedInDevice();
    await logSession(device);
    device.network.interceptOnce('/me', dropResponse);
    await expect(device.auth.deleteAccount()).rejects.toThrow(NetworkError);
    return device;
  }

  it('clears the device at the next sync when the response was lost', async () => {
    const device = await deleteWithLostResponse();
    await device.launch();

    await syncUntilSignedOut(device);

    expect([...device.storage.items.keys()]).toEqual([]);
  });

  it('succeeds when it is repeated after a lost response', async () => {
    const device = await deleteWithLostResponse();

    await device.auth.deleteAccount();

    expect([...device.storage.items.keys()]).toEqual([]);
  });

  it('clears the account’s other device at its next sync', async () => {
    const phone = await createSignedInDevice();
    const tablet = await createSignedInDevice({ email: phone.email });
    await phone.auth.deleteAccount();

    await syncUntilSignedOut(tablet);

    expect([...tablet.storage.items.keys()]).toEqual([]);
  });

  it('keeps everything when the server cannot be reached', async () => {
    const device = await createSignedInDevice();
    await logSession(device);
    device.network.intercept = dropRequest;

    await expect(device.auth.deleteAccount()).rejects.toThrow(NetworkError);
    await device.launch();

    expect(device.getSnapshot().endedSessions).toHaveLength(1);
  });
});

describe('verifying a contact', () => {
  async function verifyPhone({ account }, phone: string) {
    await account.requests.requestContactCode({ phone });
    await account.requests.verifyContact({ phone }, getServer().sms.getLatestCode(phone));
  }

  it('shows the verified phone at once', async () => {
    const device = await createSignedInDevice();
    const phone = createPhone();

    await verifyPhone(device, phone);

    expect(device.getSnapshot().user).toMatchObject({ phone, phoneVerified: true });
  });

  it('is not undone by an earlier queued number', async () => {
    const device = await createSignedInDevice();
    await device.account.actions.updateUser({ phone: createPhone() });
    const phone = createPhone();

    await verifyPhone(device, phone);
    await device.sync();

    expect(device.getSnapshot().user).toMatchObject({ phone, phoneVerified: true });
  });

  it('pulls the sessions that the contact links', async () => {
    const [creator, device] = [await createSignedInDevice(), await createSignedInDevice()];
    const phone = createPhone();
    const { id } = await logSession(creator, [(await savePartner(creator, { phone })).id]);
    await creator.sync();

    await verifyPhone(device, phone);
    device.clock.advanceTime(100);
    await waitUntil(() => device.getSnapshot().endedSessions.length > 0);

    expect(getIds(device.getSnapshot().endedSessions)).toEqual([id]);
  });
});
