import {
  assertPartnerAllowed,
  getNameKey,
  type Partner,
  type PartnerPayload,
  type WriteOperation,
} from '@dinkbook/core';

import type { PendingWrite } from '../store/pendingWrites';
import {
  assertNotDeleted,
  parseOperation,
  queueOperations,
  type ActionContext,
} from './actionContext';

export function findRefusedWrite(context: ActionContext, id: string): PendingWrite | undefined {
  return context.queue.getRecordWrites(id).find(({ lastError }) => lastError !== null);
}

/** Returns the name that the server has, or will have, for `partner`. */
function getAcceptedName(context: ActionContext, partner: Partner): string | undefined {
  if (!findRefusedWrite(context, partner.id)) return partner.name;
  return context.serverCopy.partners.getRecord(partner.id)?.name;
}

/** A fix replaces the refused write, so it must repeat that write's choice of link. */
function inheritLinkChoice(context: ActionContext, partner: PartnerPayload): PartnerPayload {
  const { write, lastError } = findRefusedWrite(context, partner.id) ?? {};
  if (write?.table !== 'partners' || write.op !== 'put') return partner;
  if (partner.playedWithUserId !== undefined || lastError?.field === 'playedWithUserId') {
    return partner;
  }
  return { ...partner, playedWithUserId: write.payload.playedWithUserId };
}

export async function savePartner(context: ActionContext, partner: PartnerPayload): Promise<void> {
  const payload = inheritLinkChoice(context, partner);
  const put = parseOperation(context, { table: 'partners', op: 'put', payload });
  assertNotDeleted(context, put.payload.id, 'partner');

  const { user, partners } = context.view.getSnapshot();
  const otherNames = partners
    .filter(({ id }) => id !== put.payload.id)
    .flatMap((other) => getAcceptedName(context, other) ?? []);
  assertPartnerAllowed(put.payload, {
    owner: user,
    isNameTaken: otherNames.map(getNameKey).includes(getNameKey(put.payload.name)),
    otherPartnerCount: otherNames.length,
  });
  await queueOperations(context, [put]);
}

export async function deletePartner(
  context: ActionContext,
  id: string,
  { wasWrongPerson = false } = {},
): Promise<void> {
  const partner = context.view.getPartner(id);
  if (!partner) return;
  const operations: WriteOperation[] = [{ table: 'partners', op: 'delete', payload: { id } }];
  const name = getAcceptedName(context, partner);
  if (wasWrongPerson && name !== undefined) {
    const payload = { id, name, email: null, phone: null, playedWithUserId: null };
    operations.unshift({ table: 'partners', op: 'put', payload });
  }
  await queueOperations(context, operations);
}
