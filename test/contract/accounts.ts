import { MINUTE_MS } from '@dinkbook/core';
import { expect, it } from 'vitest';

import { createApiClient, createEmail, signUp } from '../support/apiClient';
import { createPhone } from '../support/apiClientPayloads';
import { saveRecord, verifyContact } from './scenarios';

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

export function defineAccountTests(backend) {
  const sendPost = (path, body) => createApiClient(backend.url).sendRequest('POST', path, body);

  async function requestCode(email = createEmail()) {
    await sendPost('/auth/code', { email });
    return { email, code: backend.mail.getLatestCode(email) };
  }

  it('answers /healthz without a token', async () => {
    expect((await createApiClient(backend.url).sendRequest('GET', '/healthz')).status).toBe(204);
  });

  it('creates an account for the first correct code', async () => {
    const { email, code } = await requestCode();
    expect((await sendPost('/auth/verify', { email, code })).body).toEqual({
      token: expect.any(String),
      user: {
        id: expect.any(String),
        displayName: null,
        email,
        phone: null,
        phoneVerified: false,
        canVerifyPhone: true,
        healthSync: false,
        hiddenCreatorIds: [],
      },
    });
  });

  it('signs a known e-mail in to the same account', async () => {
    const { id, email } = await signUp(backend);
    expect((await signUp(backend, { email })).id).toBe(id);
  });

  it('answers a code request alike for a known and an unknown e-mail', async () => {
    for (const email of [(await signUp(backend)).email, createEmail()]) {
      expect(await sendPost('/auth/code', { email })).toMatchObject({ status: 204, body: '' });
    }
  });

  it('accepts a code once, also when it is sent twice at the same moment', async () => {
    const body = await requestCode();
    const responses = await Promise.all([
      sendPost('/auth/verify', body),
      sendPost('/auth/verify', body),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('refuses an expired code with code_expired', async () => {
    const body = await requestCode();
    backend.clock.advanceTime(10 * MINUTE_MS);
    expect(await sendPost('/auth/verify', body)).toMatchObject({
      status: 401,
      body: { error: 'code_expired', message: 'Code expired, send a new one' },
    });
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('answers the correct code after %i wrong ones with %i', async (wrongCount, status) => {
    const { email, code } = await requestCode();
    const wrongBody = { email, code: getWrongCode(code) };
    await Promise.all(
      Array.from({ length: wrongCount }, () => sendPost('/auth/verify', wrongBody)),
    );
    expect((await sendPost('/auth/verify', { email, code })).status).toBe(status);
  });

  it('refuses the code of another e-mail with code_invalid', async () => {
    const { code } = await requestCode();
    expect(await sendPost('/auth/verify', { email: createEmail(), code })).toMatchObject({
      status: 401,
      body: { error: 'code_invalid' },
    });
  });

  it('sends a code to a phone only for a signed-in user', async () => {
    expect((await sendPost('/auth/code', { phone: createPhone() })).status).toBe(401);
  });

  it('revokes only the token that signs out', async () => {
    const phone = await signUp(backend);
    const tablet = await signUp(backend, { email: phone.email });
    expect((await phone.sendRequest('POST', '/auth/sign-out')).status).toBe(204);
    expect((await phone.sendRequest('GET', '/history')).status).toBe(401);
    expect((await tablet.sendRequest('GET', '/history')).status).toBe(200);
  });

  it('changes only the profile fields that a put holds', async () => {
    const alex = await signUp(backend, { displayName: 'Alex' });
    const changes = { healthSync: true, hiddenCreatorIds: [crypto.randomUUID()] };
    await saveRecord(alex, 'users', changes);
    expect((await alex.pullHistory()).user).toMatchObject({ displayName: 'Alex', ...changes });
  });

  it('changes the e-mail by code', async () => {
    const alex = await signUp(backend);
    const email = createEmail();
    expect((await verifyContact(backend, alex, { email })).body.user.email).toBe(email);
    expect((await signUp(backend, { email })).id).toBe(alex.id);
  });

  it('keeps a phone verified until the number changes', async () => {
    const alex = await signUp(backend);
    const phone = createPhone();
    await verifyContact(backend, alex, { phone });
    await saveRecord(alex, 'users', { phone });
    expect((await alex.pullHistory()).user).toMatchObject({ phone, phoneVerified: true });
    await saveRecord(alex, 'users', { phone: '+442079460000' });
    expect((await alex.pullHistory()).user.phoneVerified).toBe(false);
  });

  it('answers a wrong contact code with 422, which does not sign the user out', async () => {
    const alex = await signUp(backend);
    const { email, code } = await requestCode();
    const response = await alex.sendRequest('POST', '/me/contacts', {
      email,
      code: getWrongCode(code),
    });
    expect(response).toMatchObject({ status: 422, body: { error: 'code_invalid' } });
  });

  it.each([
    ['e-mail', () => ({ email: createEmail() })],
    ['phone', () => ({ phone: createPhone() })],
  ])('refuses the %s that another account has verified', async (_name, createContact) => {
    const contact = createContact();
    await verifyContact(backend, await signUp(backend), contact);
    expect((await verifyContact(backend, await signUp(backend), contact)).status).toBe(409);
  });

  it('answers /auth/apple with 503 when Apple sign-in is not configured', async () => {
    expect((await sendPost('/auth/apple', { identityToken: 'token' })).status).toBe(503);
  });
}
