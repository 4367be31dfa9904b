import { assertAliasAllowed, createDeletedError } from '@dinkbook/core';

import { parseOperation, queueOperations, type ActionContext } from './actionContext';

export async function createPersonAlias(
  context: ActionContext,
  fromPartnerId: string,
  toPartnerId: string,
): Promise<void> {
  const { view, createId } = context;
  const payload = { id: createId(), fromPartnerId, toPartnerId };
  const put = parseOperation(context, { table: 'person_aliases', op: 'put', payload });
  const toPartner = view.getPartner(toPartnerId);
  if (!toPartner) throw createDeletedError('partner');

  const { personAliases, endedSessions, activeRoundRobins } = view.getSnapshot();
  const coPlayers = [...endedSessions, ...activeRoundRobins]
    .filter(({ players }) => players.some((player) => player.partnerId === fromPartnerId))
    .flatMap(({ players }) => players);
  const fromPlayer = coPlayers.find((player) => player.partnerId === fromPartnerId);
  assertAliasAllowed(put.payload, {
    fromLinkedUserId: fromPlayer?.userId ?? view.getPartner(fromPartnerId)?.linkedUserId ?? null,
    toLinkedUserId: toPartner.linkedUserId,
    aliases: personAliases,
    coPlayers,
  });
  await queueOperations(context, [put]);
}

export async function deletePersonAlias(context: ActionContext, id: string): Promise<void> {
  if (!context.view.getSnapshot().personAliases.some((alias) => alias.id === id)) return;
  await queueOperations(context, [{ table: 'person_aliases', op: 'delete', payload: { id } }]);
}
