import { getUserChanges, type User } from '@dinkbook/core';

import type { ReplaySource } from './ReplaySource';

export function replayUser({ serverCopy, queue }: ReplaySource): User {
  let { user } = serverCopy;
  for (const { write } of queue.getRecordWrites(user.id)) {
    if (write.table === 'users') user = { ...user, ...getUserChanges(user, write.payload) };
  }
  return user;
}
