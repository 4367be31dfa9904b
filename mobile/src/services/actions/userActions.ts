import type { UserPayload } from '@dinkbook/core';

import { parseOperation, queueOperations, type ActionContext } from './actionContext';

export async function updateUser(context: ActionContext, changes: UserPayload): Promise<void> {
  const put = parseOperation(context, { table: 'users', op: 'put', payload: changes });
  await queueOperations(context, [put]);
}

export async function setCreatorHidden(
  context: ActionContext,
  creatorId: string,
  isHidden: boolean,
): Promise<void> {
  const { hiddenCreatorIds } = context.view.getSnapshot().user;
  const otherIds = hiddenCreatorIds.filter((id) => id !== creatorId);
  await updateUser(context, { hiddenCreatorIds: isHidden ? [...otherIds, creatorId] : otherIds });
}
