import { getUserChanges } from '@dinkbook/core';

import { findSessionIds } from '../sessions/sessionQueries';
import { findSessionChanges } from '../sync/changes';
import type { TableWrite, Writer, CallerScope } from '../sync/writer';

export async function openUserWriter(scope: CallerScope): Promise<Writer<TableWrite<'users'>>> {
  const { database, transaction, callerId } = scope;
  const user = await database.User.findByPk(callerId, { rejectOnEmpty: true, transaction });
  return {
    applyWrite({ payload }) {
      user.set(getUserChanges(user, payload));
    },

    async flushWrites() {
      if (user.changed('displayName')) {
        const sessionIds = await findSessionIds(scope, { userId: callerId });
        scope.addChanges(await findSessionChanges(scope, sessionIds));
      }
      await user.save({ transaction });
    },
  };
}
