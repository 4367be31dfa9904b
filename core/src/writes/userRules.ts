import type { User } from '../wire/records';
import type { UserPayload } from '../wire/sync';

/** Returns the fields that a put of `users` sets. A new phone number starts unverified. */
export function getUserChanges(user: Pick<User, 'phone'>, payload: UserPayload): Partial<User> {
  const isNewPhone = payload.phone !== undefined && payload.phone !== user.phone;
  return isNewPhone ? { ...payload, phoneVerified: false } : payload;
}
