import type { Request, RequestHandler, Response } from 'express';

import { hashSecret } from '../accounts/secrets';
import { createBatcher } from '../db/createBatcher';
import type { Database } from '../db/database';
import type { UserProfile } from '../db/models/accounts';
import { queryRows } from '../db/queries';
import { createAccountDeletedError, createUnauthorizedError } from './errors';

export interface Caller extends UserProfile {
  tokenHash: string;
  /** Read with the token, so that a pull with nothing new costs one query. */
  changeVersion: string;
}

const CALLERS_SQL = `
  SELECT id, display_name AS "displayName", email, phone, phone_verified AS "phoneVerified",
    health_sync AS "healthSync", hidden_creator_ids AS "hiddenCreatorIds",
    token_hash AS "tokenHash",
    coalesce((SELECT version FROM change_counters WHERE user_id = id), 0) AS "changeVersion"
  FROM auth_tokens JOIN users ON id = user_id
  WHERE token_hash = ANY($tokenHashes)`;

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

/** The returned function resolves with the token's account, or throws a 401 RefusalError. */
export function createAuthenticator(database: Database) {
  const findCaller = createBatcher(async (tokenHashes: string[]) => {
    const callers = await queryRows<Caller>({ database }, CALLERS_SQL, { tokenHashes });
    return tokenHashes.map((hash) => callers.find((caller) => caller.tokenHash === hash));
  });

  return async function authenticateRequest(request: Request): Promise<Caller> {
    const token = getBearerToken(request);
    if (!token) throw createUnauthorizedError();
    const tokenHash = hashSecret(token);
    const caller = await findCaller(tokenHash);
    if (caller) return caller;
    const storedToken = await database.AuthToken.findByPk(tokenHash);
    throw storedToken?.userId === null ? createAccountDeletedError() : createUnauthorizedError();
  };
}

export function requireCaller(database: Database): RequestHandler {
  const authenticateRequest = createAuthenticator(database);
  return async (request, response, next) => {
    response.locals.caller = await authenticateRequest(request);
    next();
  };
}

/** For routes mounted after `requireCaller`. */
export function getCaller(response: Response): Caller {
  return response.locals.caller as Caller;
}
