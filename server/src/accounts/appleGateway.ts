import { createPrivateKey } from 'node:crypto';

import { SECOND_MS } from '@dinkbook/core';
import { createRemoteJWKSet, SignJWT, type JWTVerifyGetKey } from 'jose';
import { object, string } from 'yup';

import type { AppleSettings } from '../settings';

export interface AppleGateway {
  /** The audience of identity tokens: the app's bundle identifier. */
  clientId: string;
  getSigningKey: JWTVerifyGetKey;
  /** Resolves with the refresh token that `revokeToken` takes. */
  exchangeAuthorizationCode: (authorizationCode: string) => Promise<string>;
  revokeToken: (refreshToken: string) => Promise<void>;
}

export const APPLE_ISSUER = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const tokenResponseSchema = object({ refresh_token: string().required() });

export function createAppleGateway(settings: AppleSettings, origin = APPLE_ISSUER): AppleGateway {
  const { clientId, teamId, keyId } = settings;
  const privateKey = createPrivateKey(settings.privateKey);

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`POST ${path} answered ${response.status}`);
    return response;
  }

  return {
    clientId,
    getSigningKey: createRemoteJWKSet(new URL('/auth/keys', origin)),
    async exchangeAuthorizationCode(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.validateSync(await response.json()).refresh_token;
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
