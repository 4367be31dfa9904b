import { randomInt } from 'node:crypto';

import { DAY_MS, RefusalError, SECOND_MS, SIGN_IN_CODE_LENGTH, type Contact } from '@dinkbook/core';
import { literal, Op } from 'sequelize';

import type { Database } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { runChangeTransaction, type ChangeScope } from '../sync/changes';
import { hashSecret } from './secrets';

interface CodeAttempt {
  contact: Contact;
  code: string;
  /** 422 for a signed-in user, whom a 401 would sign out. */
  refusalStatus: 401 | 422;
}

const MAX_CODE_ATTEMPTS = 5;
// An expired code is kept for a while, so that typing it is answered with "code_expired".
const EXPIRED_CODE_RETENTION_MS = DAY_MS;

const WRONG_CODE = {
  error: 'code_invalid',
  message: 'That code isn’t right. Check it and try again.',
};
const BLOCKED_CODE = { error: 'code_invalid', message: 'Too many wrong tries. Send a new code.' };
const EXPIRED_CODE = { error: 'code_expired', message: 'Code expired, send a new one' };

export function getContactValue(contact: Contact): string {
  return 'email' in contact ? contact.email : contact.phone;
}

export function hashCode(contact: Contact, code: string) {
  const value = getContactValue(contact);
  return { contactHash: hashSecret(value), codeHash: hashSecret(`${value} ${code}`) };
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces the contact's previous code. */
export async function saveCode(
  { database, clock, settings }: ServerDependencies,
  contact: Contact,
  code: string,
): Promise<void> {
  const expiresAt = new Date(clock.getNowMs() + settings.codeTtlSeconds * SECOND_MS);
  await database.OneTimeCode.upsert({ ...hashCode(contact, code), attemptCount: 0, expiresAt });
}

/** Throws a RefusalError unless `attempt`, already counted in `stored`, is accepted. */
export function assertCodeAccepted(
  { contact, code, refusalStatus: status }: CodeAttempt,
  stored: { codeHash: string; attemptCount: number; expiresAt: Date } | undefined,
  nowMs: number,
): void {
  if (!stored) throw new RefusalError({ status, ...WRONG_CODE });
  if (stored.expiresAt.getTime() <= nowMs) throw new RefusalError({ status, ...EXPIRED_CODE });
  if (stored.attemptCount > MAX_CODE_ATTEMPTS) throw new RefusalError({ status, ...BLOCKED_CODE });
  if (stored.codeHash !== hashCode(contact, code).codeHash) {
    throw new RefusalError({ status, ...WRONG_CODE });
  }
}

/** Runs `operation` in the transaction that uses the code up, so a failure leaves it valid. */
export async function redeemCode<Result>(
  { database, clock }: ServerDependencies,
  attempt: CodeAttempt,
  operation: (scope: ChangeScope) => Promise<Result>,
): Promise<Result> {
  const hashes = hashCode(attempt.contact, attempt.code);
  // Counted before it is compared, so that parallel guesses cannot exceed the limit.
  const [, [stored]] = await database.OneTimeCode.update(
    { attemptCount: literal('attempt_count + 1') },
    { where: { contactHash: hashes.contactHash }, returning: true },
  );
  assertCodeAccepted(attempt, stored, clock.getNowMs());

  return runChangeTransaction(database, async (scope) => {
    const { transaction } = scope;
    const deletedCount = await database.OneTimeCode.destroy({ where: hashes, transaction });
    if (deletedCount === 0)
      throw new RefusalError({ status: attempt.refusalStatus, ...WRONG_CODE });
    return operation(scope);
  });
}

export async function deleteExpiredCodes(database: Database, nowMs: number): Promise<void> {
  await database.OneTimeCode.destroy({
    where: { expiresAt: { [Op.lt]: new Date(nowMs - EXPIRED_CODE_RETENTION_MS) } },
  });
}
