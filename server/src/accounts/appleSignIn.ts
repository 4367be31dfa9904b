import type { AppleCredential, SignInResponse } from '@dinkbook/core';

import type { ServerDependencies } from '../dependencies';
import { describeError } from '../logger';
import { runChangeTransaction } from '../sync/changes';
import { createAppleUnavailableError, verifyAppleIdentity } from './appleIdentity';
import { parseAppleCredential } from './requestBodies';
import { createAccount, issueToken } from './signIn';

/** The token only serves to revoke access later, so a failure does not stop the sign-in. */
async function fetchRefreshToken(
  { apple, logger }: ServerDependencies,
  { authorizationCode }: AppleCredential,
): Promise<string | undefined> {
  if (!authorizationCode) return undefined;
  try {
    return await apple?.exchangeAuthorizationCode(authorizationCode);
  } catch (error) {
    logger.error({ error: describeError(error) }, 'Apple code exchange failed');
    return undefined;
  }
}

export async function signInWithApple(
  dependencies: ServerDependencies,
  body: unknown,
): Promise<SignInResponse> {
  const { apple, clock, database } = dependencies;
  if (!apple) throw createAppleUnavailableError();
  const credential = parseAppleCredential(body);
  const nowMs = clock.getNowMs();
  const { appleSubject, email } = await verifyAppleIdentity(apple, credential, nowMs);
  const refreshToken = await fetchRefreshToken(dependencies, credential);

  return runChangeTransaction(database, async (scope) => {
    const { transaction } = scope;
    const { displayName } = credential;
    const user =
      (await database.User.findOne({ where: { appleSubject }, transaction })) ??
      (email ? await database.User.findOne({ where: { email }, transaction }) : null) ??
      (await createAccount(scope, { email, displayName, createdAt: new Date(nowMs) }));
    const appleRefreshToken = refreshToken ?? user.appleRefreshToken;
    await user.update({ appleSubject, appleRefreshToken }, { transaction });
    return issueToken(dependencies, scope, user);
  });
}
