import type { User } from '@dinkbook/core';

import type { UserProfile } from '../db/models/accounts';
import type { ServerDependencies } from '../dependencies';

export function toUserRecord(user: UserProfile, { sms }: Pick<ServerDependencies, 'sms'>): User {
  return {
    id: user.id,
    displayName: user.displayName,
    email: user.email,
    phone: user.phone,
    phoneVerified: user.phoneVerified,
    canVerifyPhone: sms !== null,
    healthSync: user.healthSync,
    hiddenCreatorIds: user.hiddenCreatorIds,
  };
}
