import { RefusalError, type Contact, type User } from '@dinkbook/core';

import { acquireAdvisoryLock } from '../db/queries';
import type { ServerDependencies } from '../dependencies';
import { linkPartners } from '../partners/linking';
import { redeemCode } from './codes';
import { toUserRecord } from './userRecord';

export function createContactTakenError(contact: Contact): RefusalError {
  return new RefusalError({
    status: 409,
    error: 'contact_taken',
    message: `Another account already uses this ${'email' in contact ? 'e-mail' : 'phone number'}.`,
  });
}

/** Makes `contact` the account's e-mail or verified phone, and links the partners that have it. */
export function verifyContact(
  dependencies: ServerDependencies,
  userId: string,
  contact: Contact,
  code: string,
): Promise<User> {
  const attributes = 'email' in contact ? contact : { ...contact, phoneVerified: true };
  return redeemCode(dependencies, { contact, code, refusalStatus: 422 }, async (scope) => {
    const { database, transaction } = scope;
    await acquireAdvisoryLock(scope, 'links', 'exclusive');
    const currentOwner = await database.User.findOne({ where: attributes, transaction });
    if (currentOwner && currentOwner.id !== userId) throw createContactTakenError(contact);

    await linkPartners(scope, userId, contact);
    const user = await database.User.findByPk(userId, { rejectOnEmpty: true, transaction });
    return toUserRecord(await user.update(attributes, { transaction }), dependencies);
  });
}
