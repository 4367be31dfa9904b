import { randomBytes } from 'node:crypto';

import type { SignInResponse } from '@dinkbook/core';
import type { CreationAttributes } from 'sequelize';

import type { UserInstance } from '../db/models/accounts';
import { acquireAdvisoryLock, type TransactionScope } from '../db/queries';
import type { ServerDependencies } from '../dependencies';
import { linkPartners } from '../partners/linking';
import type { ChangeScope } from '../sync/changes';
import { redeemCode } from './codes';
import { hashSecret } from './secrets';
import { toUserRecord } from './userRecord';

const TOKEN_BYTE_COUNT = 32;

/** `attributes.email` must be verified, because it links partners. */
export async function createAccount(
  scope: ChangeScope,
  attributes: CreationAttributes<UserInstance>,
): Promise<UserInstance> {
  await acquireAdvisoryLock(scope, 'links', 'exclusive');
  const user = await scope.database.User.create(attributes, { transaction: scope.transaction });
  if (user.email) await linkPartners(scope, user.id, { email: user.email });
  return user;
}

export async function issueToken(
  dependencies: ServerDependencies,
  { database, transaction }: TransactionScope,
  user: UserInstance,
): Promise<SignInResponse> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const createdAt = new Date(dependencies.clock.getNowMs());
  await database.AuthToken.create(
    { tokenHash: hashSecret(token), userId: user.id, createdAt },
    { transaction },
  );
  return { token, user: toUserRecord(user, dependencies) };
}

export function signInWithCode(
  dependencies: ServerDependencies,
  email: string,
  code: string,
): Promise<SignInResponse> {
  const { database, clock } = dependencies;
  const attempt = { contact: { email }, code, refusalStatus: 401 } as const;
  return redeemCode(dependencies, attempt, async (scope) => {
    const user =
      (await database.User.findOne({ where: { email }, transaction: scope.transaction })) ??
      (await createAccount(scope, { email, createdAt: new Date(clock.getNowMs()) }));
    return issueToken(dependencies, scope, user);
  });
}
