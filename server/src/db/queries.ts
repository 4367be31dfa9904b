import { setTimeout } from 'node:timers/promises';

import { QueryTypes, type Transaction } from 'sequelize';

import { getErrorCode } from '../logger';
import type { Database } from './database';

export interface QueryScope {
  database: Database;
  transaction?: Transaction;
}

export type TransactionScope = Required<QueryScope>;

type LockMode = 'shared' | 'exclusive';

const ADVISORY_LOCK_KEYS = { migrations: 1, links: 2 };

// deadlock_detected, unique_violation and foreign_key_violation. Keys are checked before a write,
// so a violation means that a concurrent transaction committed in between.
const CONFLICT_ERROR_CODES = ['40P01', '23505', '23503'];
const MAX_ATTEMPTS = 8;
const RETRY_JITTER_MS = 20;

/** Runs `sql` with `bind` as its `$name` parameters. */
export function queryRows<Row extends object>(
  { database, transaction }: QueryScope,
  sql: string,
  bind?: Record<string, unknown>,
): Promise<Row[]> {
  return database.sequelize.query<Row>(sql, { type: QueryTypes.SELECT, bind, transaction });
}

/** The lock is held until the transaction ends. */
export async function acquireAdvisoryLock(
  scope: TransactionScope,
  name: keyof typeof ADVISORY_LOCK_KEYS,
  mode: LockMode,
): Promise<void> {
  const lockFunction = mode === 'shared' ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock';
  await queryRows(scope, `SELECT ${lockFunction}($key)`, { key: ADVISORY_LOCK_KEYS[name] });
}

/** Repeats `operation` after a conflict with another transaction, so it must have no other effect. */
export async function runTransaction<Result>(
  database: Database,
  operation: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await database.sequelize.transaction((transaction) =>
        operation({ database, transaction }),
      );
    } catch (error) {
      const isConflict = CONFLICT_ERROR_CODES.includes(getErrorCode(error) ?? '');
      if (!isConflict || attempt === MAX_ATTEMPTS) throw error;
      await setTimeout(Math.random() * RETRY_JITTER_MS * attempt);
    }
  }
}
