import type { Request, RequestHandler, Response } from 'express';

import { hashSecret } from '../accounts/secrets';
import type { Database } from '../db/database';
import type { UserProfile } from '../db/models/accounts';
import { queryRows } from '../db/queries';
import { createUnauthorizedError } from './errors';

export interface Caller extends UserProfile {
  tokenHash: string;
  /** Read with the token, so that a pull with nothing new costs one query. */
  changeVersion: string;
}

const CALLER_SQL = `
  SELECT users.id, display_name AS "displayName", email, phone,
    phone_verified AS "phoneVerified", health_sync AS "healthSync",
    hidden_creator_ids AS "hiddenCreatorIds", $tokenHash::text AS "tokenHash",
    coalesce((SELECT version FROM change_counters WHERE user_id = users.id), 0) AS "changeVersion"
  FROM users
  WHERE id = (SELECT user_id FROM auth_tokens WHERE token_hash = $tokenHash)`;

/** Returns the account of the request's bearer token, or throws a 401 RefusalError. */
export async function authenticateRequest(database: Database, request: Request): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw createUnauthorizedError();
  const [caller] = await queryRows<Caller>({ database }, CALLER_SQL, {
    tokenHash: hashSecret(token),
  });
  if (!caller) throw createUnauthorizedError();
  return caller;
}

export function requireCaller(database: Database): RequestHandler {
  return async (request, response, next) => {
    response.locals.caller = await authenticateRequest(database, request);
    next();
  };
}

/** For routes mounted after `requireCaller`. */
export function getCaller(response: Response): Caller {
  return response.locals.caller as Caller;
}
