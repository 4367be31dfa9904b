import { isDeepStrictEqual } from 'node:util';

import { MAX_HISTORY_PAGE_SIZE } from '@dinkbook/core';
import { indexById } from '@dinkbook/server/src/db/rows';
import { toPartnerRecord } from '@dinkbook/server/src/partners/partnerState';
import { toSessionRecord } from '@dinkbook/server/src/sessions/sessionRecord';
import { parseCursor } from '@dinkbook/server/src/sync/history';

import { findVisibleSessions, selectValues } from './store';

function getVisibleRecords(store, userId) {
  const isOwn = ({ ownerId }) => ownerId === userId;
  const names = { ...store, courts: indexById(store.courts) };
  return {
    partners: selectValues(store.partners, isOwn).flatMap((row) => toPartnerRecord(row) ?? []),
    sessions: findVisibleSessions(store, userId).map((stored) =>
      toSessionRecord(stored, userId, names),
    ),
    person_aliases: selectValues(store.aliases, isOwn).map(({ ownerId: _, ...alias }) => alias),
  };
}

/** Finds changes by comparing the user's whole view with their log, so it cannot miss one. */
function updateChangeLog(store, user) {
  const entries = new Map();
  for (const [key, { table, id }] of user.changeLog) entries.set(key, { table, id, record: null });
  for (const [table, records] of Object.entries(getVisibleRecords(store, user.id))) {
    for (const record of records)
      entries.set(`${table}:${record.id}`, { table, id: record.id, record });
  }
  for (const [key, entry] of entries) {
    if (isDeepStrictEqual(user.changeLog.get(key)?.record, entry.record)) continue;
    user.changeLog.set(key, { ...entry, version: ++user.changeVersion });
  }
}

export function readChangedRecords(store, user, since) {
  updateChangeLog(store, user);
  const cursor = Number(parseCursor(since, String(user.changeVersion)));
  const changes = selectValues(user.changeLog, ({ version }) => version > cursor);
  const page = changes
    .sort((left, right) => left.version - right.version)
    .slice(0, MAX_HISTORY_PAGE_SIZE);
  const selectRecords = (table) =>
    page.flatMap((change) => (change.table === table && change.record) || []);
  return {
    cursor: String(page.at(-1)?.version ?? cursor),
    more: changes.length > page.length,
    partners: selectRecords('partners'),
    sessions: selectRecords('sessions'),
    personAliases: selectRecords('person_aliases'),
    removed: page.filter(({ record }) => !record).map(({ table, id }) => ({ table, id })),
  };
}
