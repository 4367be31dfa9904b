import { createDeletedError, parseWriteOperation, type WriteOperation } from '@dinkbook/core';

import type { ServiceAdapters } from '../../platform/adapters';
import type { LocalStore } from '../store/openLocalStore';
import { getRecordId, hasDeletion } from '../store/pendingWrites';

export interface ActionContext extends LocalStore, Pick<ServiceAdapters, 'clock' | 'createId'> {
  userId: string;
}

export function getTimestamp({ clock }: ActionContext): string {
  return new Date(clock.getNowMs()).toISOString();
}

/** Validates and normalises `operation` as the server will. Throws a RefusalError. */
export function parseOperation<const Operation extends WriteOperation>(
  { clock }: ActionContext,
  operation: Operation,
): Operation {
  return parseWriteOperation(operation, clock.getNowMs()) as Operation;
}

export function assertNotDeleted({ queue }: ActionContext, recordId: string, recordName: string) {
  if (hasDeletion(queue.getRecordWrites(recordId))) throw createDeletedError(recordName);
}

/** Stores parsed `operations` in order, then shows them in one snapshot. */
export async function queueOperations(
  context: ActionContext,
  operations: readonly WriteOperation[],
): Promise<void> {
  const entries = operations.map((operation) => ({
    queuedAt: getTimestamp(context),
    recordId: getRecordId(operation, context.userId),
    write: { id: context.createId(), ...operation },
  }));
  await context.queue.appendWrites(entries);
  context.view.refreshRecords(entries.map(({ recordId }) => recordId));
}
