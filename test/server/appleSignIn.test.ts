import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { createAppleGateway } from '@dinkbook/server/src/accounts/appleGateway';
import { createLogger } from '@dinkbook/server/src/logger';
import express from 'express';
import { decodeJwt, generateKeyPair, jwtVerify, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { addPartner, logSession } from '../contract/scenarios';
import { createApiClient, createEmail, signUp } from '../support/apiClient';
import { listenOnLoopback, startTestServer } from '../support/testServer';
import { createTestApple } from './support/testApple';

const apple = await createTestApple();

describe('POST /auth/apple', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ apple, logger: createLogger('silent') });
  });
  afterAll(() => server.stop());
  afterEach(() => vi.restoreAllMocks());

  const postCredential = (credential) =>
    createApiClient(server.url).sendRequest('POST', '/auth/apple', credential);
  const signIn = async (claims, fields = {}) =>
    (await postCredential({ ...(await apple.createCredential(claims)), ...fields })).body;
  const deleteAccount = ({ token }) =>
    createApiClient(server.url, token).sendRequest('DELETE', '/me');

  it('identifies an account by subject, and keeps the name from the first sign-in', async () => {
    const sub = randomUUID();
    const { user } = await signIn(
      { sub, email: createEmail(), email_verified: true },
      { displayName: ' Alex ' },
    );
    expect(user.displayName).toBe('Alex');
    expect((await signIn({ sub, email: createEmail(), email_verified: true })).user).toEqual(user);
  });

  it('drops a name that is too long', async () => {
    expect((await signIn({}, { displayName: 'x'.repeat(41) })).user.displayName).toBeNull();
  });

  it.each([true, 'true'])(
    'joins an existing account when email_verified is %j',
    async (isVerified) => {
      const { id, email } = await signUp(server);
      expect(
        (await signIn({ email: email.toUpperCase(), email_verified: isVerified })).user.id,
      ).toBe(id);
    },
  );

  it.each([false, 'false', undefined])(
    'ignores the e-mail when email_verified is %j',
    async (isVerified) => {
      const { email } = await signUp(server);
      expect((await signIn({ email, email_verified: isVerified })).user.email).toBeNull();
    },
  );

  it('links partners by the verified e-mail', async () => {
    const alex = await signUp(server);
    const partner = await addPartner(alex, { email: createEmail() });
    await logSession(alex, [partner]);
    const { token } = await signIn({ email: partner.email, email_verified: true });
    expect((await createApiClient(server.url, token).pullHistory()).sessions).toHaveLength(1);
  });

  async function createUnsignedCredential() {
    const credential = await apple.createCredential();
    return {
      ...credential,
      identityToken: new UnsecuredJWT(decodeJwt(credential.identityToken)).encode(),
    };
  }

  it.each([
    ['another issuer', () => apple.createCredential({ iss: 'https://example.com' })],
    ['another audience', () => apple.createCredential({ aud: 'com.example.other' })],
    ['a past expiry', () => apple.createCredential({ exp: server.clock.getNowMs() / 1000 - 1 })],
    ['no expiry', () => apple.createCredential({ exp: undefined })],
    ['no subject', () => apple.createCredential({ sub: undefined })],
    ['no nonce', () => apple.createCredential({ nonce: undefined })],
    [
      'an unhashed nonce',
      async () => ({ ...(await apple.createCredential({ nonce: 'n' })), nonce: 'n' }),
    ],
    ['an unknown key id', () => apple.createCredential({}, { header: { kid: 'other' } })],
    [
      'a forged signature',
      async () =>
        apple.createCredential({}, { signingKey: (await generateKeyPair('RS256')).privateKey }),
    ],
    [
      'a symmetric signature',
      () =>
        apple.createCredential({}, { signingKey: new Uint8Array(32), header: { alg: 'HS256' } }),
    ],
    ['no signature', createUnsignedCredential],
  ])('refuses a token with %s', async (_name, createCredential) => {
    expect(await postCredential(await createCredential())).toMatchObject({
      status: 401,
      body: { error: 'apple_token_invalid' },
    });
  });

  it('answers 503 when Apple’s keys cannot be fetched', async () => {
    vi.spyOn(apple, 'getSigningKey').mockRejectedValue(new TypeError('fetch failed'));
    expect((await postCredential(await apple.createCredential())).status).toBe(503);
  });

  it('signs in when the authorization code cannot be exchanged', async () => {
    vi.spyOn(apple, 'exchangeAuthorizationCode').mockRejectedValue(new TypeError('fetch failed'));
    expect((await postCredential(await apple.createCredential())).status).toBe(200);
  });

  it('revokes the last refresh token when the account is deleted', async () => {
    const sub = randomUUID();
    await signIn({ sub }, { authorizationCode: 'first' });
    await deleteAccount(await signIn({ sub }, { authorizationCode: null }));
    expect(apple.revokedTokens).toEqual(['refresh-first']);
  });

  it('deletes the account when the token cannot be revoked', async () => {
    vi.spyOn(apple, 'revokeToken').mockRejectedValue(new TypeError('fetch failed'));
    expect((await deleteAccount(await signIn({}))).status).toBe(204);
  });
});

describe('createAppleGateway', () => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const formsByPath = {};
  let listener, gateway;

  beforeAll(async () => {
    const app = express()
      .get('/auth/keys', (_request, response) => response.json(apple.keySet))
      .post(['/auth/token', '/auth/revoke'], express.urlencoded(), ({ path, body }, response) => {
        formsByPath[path] = body;
        response.status(body.code === 'used' ? 400 : 200).json({ refresh_token: 'refresh' });
      });
    listener = await listenOnLoopback(app);
    const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
    gateway = createAppleGateway(
      { clientId: 'client', teamId: 'team', keyId: 'key', privateKey: pem },
      listener.url,
    );
  });
  afterAll(() => listener.close());

  it('reads signing keys from /auth/keys', async () => {
    const { identityToken } = await apple.createCredential({ sub: 'subject' });
    expect((await jwtVerify(identityToken, gateway.getSigningKey)).payload.sub).toBe('subject');
  });

  it('exchanges an authorization code for a refresh token', async () => {
    expect(await gateway.exchangeAuthorizationCode('code')).toBe('refresh');
    expect(formsByPath['/auth/token']).toMatchObject({
      client_id: 'client',
      grant_type: 'authorization_code',
      code: 'code',
    });
  });

  it('rejects when the exchange is refused', async () => {
    await expect(gateway.exchangeAuthorizationCode('used')).rejects.toThrow('answered 400');
  });

  it('revokes a refresh token with a client secret signed by the team’s key', async () => {
    await gateway.revokeToken('refresh');
    const { client_secret: clientSecret, ...form } = formsByPath['/auth/revoke'];
    expect(form).toEqual({
      client_id: 'client',
      token: 'refresh',
      token_type_hint: 'refresh_token',
    });
    expect(await jwtVerify(clientSecret, publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'key' },
      payload: {
        iss: 'team',
        sub: 'client',
        aud: 'https://appleid.apple.com',
        exp: expect.any(Number),
      },
    });
  });
});
