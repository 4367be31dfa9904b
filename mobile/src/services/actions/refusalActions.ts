import {
  createDeletedError,
  createInvalidInputError,
  toSessionPayload,
  type Partner,
  type Session,
  type SessionPayload,
  type WriteOperation,
} from '@dinkbook/core';

import { getDependencyIds, isRefusedAsDeleted, type PendingWrite } from '../store/pendingWrites';
import { queueOperations, type ActionContext } from './actionContext';
import { findRefusedWrite } from './partnerActions';

/** Whether the server has refused every write that would have created the partner. */
function isCreationRefused({ serverCopy, queue }: ActionContext, partnerId: string): boolean {
  const isRefused = (write: PendingWrite) => write.lastError !== null && !isRefusedAsDeleted(write);
  return !serverCopy.hasRecord(partnerId) && queue.getRecordWrites(partnerId).every(isRefused);
}

function findDependentWrites({ queue }: ActionContext, partnerId: string): PendingWrite[] {
  return [...queue.getWrites()].filter(({ write }) => getDependencyIds(write).includes(partnerId));
}

async function discardWrite({ queue, view }: ActionContext, pendingWrite: PendingWrite) {
  await queue.discardWrite(pendingWrite);
  view.refreshRecords([pendingWrite.recordId]);
}

export async function discardRefusedWrite(context: ActionContext, writeId: string): Promise<void> {
  const refusedWrite = context.queue.getWrite(writeId);
  if (!refusedWrite?.lastError) return;
  const { recordId: id, write } = refusedWrite;
  const isNewPartner = write.table === 'partners' && isCreationRefused(context, id);
  if (isNewPartner && findDependentWrites(context, id).length > 0) {
    // An incomplete server copy cannot prove that the delete below harms no existing partner.
    if (!context.serverCopy.hasCompletedFirstPull) {
      throw createInvalidInputError('Your history is still loading. Try again once it has synced.');
    }
    // The server stores the delete of an unknown partner, and then accepts sessions that name it.
    await queueOperations(context, [{ table: 'partners', op: 'delete', payload: { id } }]);
  } else {
    await discardWrite(context, refusedWrite);
  }
}

function replacePlayer(session: Session, refusedId: string, existing: Partner): SessionPayload {
  const payload = toSessionPayload(session);
  if (!payload.players.some(({ partnerId }) => partnerId === existing.id)) {
    const players = payload.players.map((player) =>
      player.partnerId === refusedId ? { ...player, partnerId: existing.id } : player,
    );
    return { ...payload, players };
  }
  if (payload.roundRobin) {
    throw createInvalidInputError(
      `Two players named ${existing.name} are in one round robin. Rename this one instead.`,
    );
  }
  const players = payload.players.filter(({ partnerId }) => partnerId !== refusedId);
  return { ...payload, players };
}

function createMoveOperations(context: ActionContext, refusedId: string, existing: Partner) {
  const sessionPuts = context.queue
    .getRecordIds()
    .flatMap((recordId) => context.view.getSession(recordId) ?? [])
    .filter(({ players }) => players.some(({ partnerId }) => partnerId === refusedId))
    .map((session): WriteOperation => {
      return { table: 'sessions', op: 'put', payload: replacePlayer(session, refusedId, existing) };
    });
  const { personAliases, syncStates } = context.view.getSnapshot();
  const aliasPuts = personAliases
    .filter(({ id, toPartnerId }) => toPartnerId === refusedId && syncStates.has(id))
    .map((alias): WriteOperation => {
      const payload = { ...alias, toPartnerId: existing.id };
      return { table: 'person_aliases', op: 'put', payload };
    });
  return [...sessionPuts, ...aliasPuts];
}

/** An unlinked partner takes the contacts and link that it lacks, so the player keeps the credit. */
function createMergeOperations(refused: Partner, existing: Partner): WriteOperation[] {
  const email = existing.email ?? refused.email;
  const phone = existing.phone ?? refused.phone;
  const playedWithUserId = refused.linkSource === 'session' ? refused.linkedUserId : undefined;
  const hasNewDetails = email !== existing.email || phone !== existing.phone || !!playedWithUserId;
  if (existing.linkedUserId || !hasNewDetails) return [];
  const payload = { id: existing.id, name: existing.name, email, phone, playedWithUserId };
  return [{ table: 'partners', op: 'put', payload }];
}

export async function replaceRefusedPartner(
  context: ActionContext,
  refusedId: string,
  existingId: string,
): Promise<void> {
  const refusedWrite = findRefusedWrite(context, refusedId);
  const refused = context.view.getPartner(refusedId);
  if (!refusedWrite || !refused) return;
  // After a refused rename no session can move, because a stored row's identity is fixed.
  if (!isCreationRefused(context, refusedId)) return discardWrite(context, refusedWrite);
  const existing = context.view.getPartner(existingId);
  if (!existing) throw createDeletedError('partner');

  const operations = [
    ...createMergeOperations(refused, existing),
    ...createMoveOperations(context, refusedId, existing),
  ];
  for (const write of findDependentWrites(context, refusedId)) context.queue.resetAttempts(write);
  // The discard comes last, so that a kill in between leaves the clash flagged for another try.
  await queueOperations(context, operations);
  await discardWrite(context, refusedWrite);
}
