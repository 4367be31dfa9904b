import { emailSchema, RefusalError, type AppleCredential } from '@dinkbook/core';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

import { RetryableError } from '../http/errors';
import { APPLE_ISSUER, type AppleGateway } from './appleGateway';
import { hashSecret } from './secrets';

interface AppleIdentity {
  appleSubject: string;
  /** Null unless Apple has verified it. */
  email: string | null;
}

export function createAppleUnavailableError(): RetryableError {
  return new RetryableError(503, {
    error: 'apple_unavailable',
    message: 'Apple sign-in isn’t available right now. Use your e-mail instead.',
  });
}

function createInvalidTokenError(): RefusalError {
  const message = 'Apple couldn’t confirm this sign-in. Try again.';
  return new RefusalError({ status: 401, error: 'apple_token_invalid', message });
}

/** Separates a failure to fetch Apple's keys from a token that names none of them. */
function createKeyResolver(apple: AppleGateway): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await apple.getSigningKey(header, token);
    } catch (error) {
      const isUnknownKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isUnknownKey ? error : createAppleUnavailableError();
    }
  };
}

/** Checks the token's signature, issuer, audience, expiry and nonce. */
export async function verifyAppleIdentity(
  apple: AppleGateway,
  { identityToken, nonce }: AppleCredential,
  nowMs: number,
): Promise<AppleIdentity> {
  const { payload: claims } = await jwtVerify(identityToken, createKeyResolver(apple), {
    algorithms: ['RS256'],
    issuer: APPLE_ISSUER,
    audience: apple.clientId,
    requiredClaims: ['exp'],
    currentDate: new Date(nowMs),
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? createInvalidTokenError() : error;
  });
  if (!claims.sub || claims.nonce !== hashSecret(nonce)) throw createInvalidTokenError();

  const isVerified = claims.email_verified === true || claims.email_verified === 'true';
  const hasEmail = isVerified && emailSchema.required().isValidSync(claims.email);
  return {
    appleSubject: claims.sub,
    email: hasEmail ? emailSchema.required().cast(claims.email) : null,
  };
}
