import {
  createForbiddenError,
  getUserChanges,
  isReplacedByAlias,
  RefusalError,
} from '@dinkbook/core';
import { indexById } from '@dinkbook/server/src/db/rows';
import { assertAliasPutAllowed } from '@dinkbook/server/src/partners/aliasState';
import { getNextPartner } from '@dinkbook/server/src/partners/partnerState';
import { applySessionWrite } from '@dinkbook/server/src/sessions/sessionState';
import { getViewerIds } from '@dinkbook/server/src/sessions/storedSession';
import { parseWrites, toRefusal } from '@dinkbook/server/src/sync/parseWrites';

import {
  deleteValues,
  findVisibleSessions,
  getVerifiedContacts,
  savePartner,
  selectValues,
} from './store';

function writeUser(_store, caller, { payload }) {
  Object.assign(caller, getUserChanges(caller, payload));
}

function writePartner(store, caller, write, now) {
  const otherUsers = selectValues(store.users, (user) => user !== caller);
  const viewerIds = findVisibleSessions(store, caller.id).flatMap(getViewerIds);
  const state = {
    owner: caller,
    partners: store.partners,
    accountIdsByContact: new Map(
      otherUsers.flatMap((user) => getVerifiedContacts(user).map((contact) => [contact, user.id])),
    ),
    coPlayerIds: new Set(viewerIds.filter((id) => id !== caller.id)),
  };
  const partner = getNextPartner(state, write, now);
  savePartner(store, partner);
  if (partner.deletedAt) deleteValues(store.aliases, (alias) => alias.toPartnerId === partner.id);
}

function writeSession(store, _caller, write, now) {
  const courts = store.courts.map(({ id, status, addedBy }) => ({
    id,
    ownerId: status === 'pending' ? addedBy : null,
  }));
  applySessionWrite({ ...store, courts: indexById(courts) }, write, now);
}

function writeAlias(store, { id: ownerId }, { op, payload }) {
  const stored = store.aliases.get(payload.id);
  if (stored && stored.ownerId !== ownerId) throw createForbiddenError();
  if (op === 'delete') {
    store.aliases.delete(payload.id);
    store.deletedAliasIds.add(payload.id);
    return;
  }

  const aliases = selectValues(store.aliases, (alias) => alias.ownerId === ownerId);
  assertAliasPutAllowed(payload, {
    ownerId,
    aliases,
    isDeleted: store.deletedAliasIds.has(payload.id),
    source: store.partners.get(payload.fromPartnerId),
    target: store.partners.get(payload.toPartnerId),
    coPlayers: findVisibleSessions(store, ownerId)
      .map(({ players }) => players.filter((row) => row.position !== null))
      .filter((rows) => rows.some((row) => row.partnerId === payload.fromPartnerId))
      .flat(),
  });
  deleteValues(
    store.aliases,
    (alias) => aliases.includes(alias) && isReplacedByAlias(alias, payload),
  );
  store.aliases.set(payload.id, { ...payload, ownerId });
}

const WRITE_FUNCTIONS = {
  users: writeUser,
  partners: writePartner,
  sessions: writeSession,
  session_players: writeSession,
  person_aliases: writeAlias,
};

/** Applies the writes one at a time, which the real server's batches must be equivalent to. */
export function applyWrites(store, caller, body, nowMs) {
  return parseWrites(body, caller.id, nowMs).map(({ id, writeId, operation, refusal }) => {
    try {
      if (!caller.appliedWriteIds.has(writeId)) {
        if (refusal) throw new RefusalError(refusal);
        WRITE_FUNCTIONS[operation.table](store, caller, operation, new Date(nowMs));
        caller.appliedWriteIds.add(writeId);
      }
      return { id, ok: true };
    } catch (error) {
      return { id, ok: false, ...toRefusal(error) };
    }
  });
}
