import { createHash, randomUUID } from 'node:crypto';

import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';

const CLIENT_ID = 'com.example.dinkbook';
const KEY_ID = 'test-key';

/** An AppleGateway with a key pair of its own, which also signs identity tokens. */
export async function createTestApple() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), kid: KEY_ID, alg: 'RS256' }] };
  const revokedTokens = [];

  async function createCredential(claims = {}, { signingKey = privateKey, header = {} } = {}) {
    const nonce = randomUUID();
    const identityToken = await new SignJWT({
      iss: 'https://appleid.apple.com',
      aud: CLIENT_ID,
      sub: randomUUID(),
      exp: Math.floor(Date.now() / 1000) + 600,
      nonce: createHash('sha256').update(nonce).digest('hex'),
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID, ...header })
      .sign(signingKey);
    return { identityToken, nonce, authorizationCode: randomUUID(), displayName: null };
  }

  return {
    clientId: CLIENT_ID,
    getSigningKey: createLocalJWKSet(keySet),
    exchangeAuthorizationCode: async (code) => `refresh-${code}`,
    revokeToken: async (token) => void revokedTokens.push(token),
    keySet,
    revokedTokens,
    createCredential,
  };
}
