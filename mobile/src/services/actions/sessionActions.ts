import {
  createDeletedError,
  createForbiddenError,
  toSessionPayload,
  type Session,
  type SessionPayload,
  type ViewerSessionPayload,
  type WriteOperation,
} from '@dinkbook/core';

import { applySessionPut } from '../store/replay/replaySession';
import {
  assertNotDeleted,
  getTimestamp,
  parseOperation,
  queueOperations,
  type ActionContext,
} from './actionContext';

function getExistingSession({ view }: ActionContext, sessionId: string): Session {
  const session = view.getSession(sessionId);
  if (!session) throw createDeletedError('session');
  return session;
}

function assertIsCreator({ userId }: ActionContext, session: Session): void {
  if (session.creatorId !== userId) throw createForbiddenError();
}

export async function saveSession(
  context: ActionContext,
  session: SessionPayload,
  { healthOptOut }: { healthOptOut?: boolean } = {},
): Promise<void> {
  const put = parseOperation(context, { table: 'sessions', op: 'put', payload: session });
  const sessionId = put.payload.id;
  assertNotDeleted(context, sessionId, 'session');
  const currentSession = context.view.getSession(sessionId);
  if (currentSession) assertIsCreator(context, currentSession);
  const savedSession = applySessionPut(context, currentSession, put.payload, getTimestamp(context));

  const operations: WriteOperation[] = [put];
  if (healthOptOut !== undefined && healthOptOut !== savedSession.healthOptOut) {
    // Stored first, so that a kill between the two writes cannot leave a session without it.
    const payload = { sessionId, healthOptOut };
    operations.unshift({ table: 'session_players', op: 'put', payload });
  }
  await queueOperations(context, operations);
}

export async function updateSession(
  context: ActionContext,
  sessionId: string,
  update: (session: SessionPayload) => SessionPayload,
): Promise<void> {
  await saveSession(context, update(toSessionPayload(getExistingSession(context, sessionId))));
}

export async function deleteSession(context: ActionContext, id: string): Promise<void> {
  const session = context.view.getSession(id);
  if (!session) return;
  assertIsCreator(context, session);
  await queueOperations(context, [{ table: 'sessions', op: 'delete', payload: { id } }]);
}

export async function updateViewerSessionState(
  context: ActionContext,
  changes: ViewerSessionPayload,
): Promise<void> {
  const put = parseOperation(context, { table: 'session_players', op: 'put', payload: changes });
  if (context.view.getSession(put.payload.sessionId)) await queueOperations(context, [put]);
}
