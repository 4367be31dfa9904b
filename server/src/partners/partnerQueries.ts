import type { PartnerPayload, WriteOperation } from '@dinkbook/core';
import { Op } from 'sequelize';

import { indexById } from '../db/rows';
import type { Database } from '../db/database';
import { queryRows } from '../db/queries';
import type { CallerScope } from '../sync/writer';
import type { PartnerState, PartnerWrite } from './partnerState';

const VERIFIED_CONTACTS_SQL = `
  SELECT email AS contact, id FROM users WHERE email = ANY($contacts) AND id <> $callerId
  UNION ALL
  SELECT phone, id FROM users WHERE phone = ANY($contacts) AND phone_verified AND id <> $callerId`;

const CO_PLAYER_SQL = `
  SELECT candidate.user_id AS id
  FROM session_players AS caller JOIN session_players AS candidate USING (session_id)
  WHERE caller.user_id = $callerId AND caller.position IS NOT NULL
    AND candidate.user_id = $candidateId AND candidate.position IS NOT NULL
  LIMIT 1`;

const NEW_CONTACTS_SQL = `
  SELECT unnest($contacts::text[])
  EXCEPT SELECT unnest(ARRAY[email, phone]) FROM partners WHERE owner_id = $ownerId`;

function getPartnerPayloads(writes: readonly WriteOperation[]): PartnerPayload[] {
  return writes.flatMap((write) =>
    write.table === 'partners' && write.op === 'put' ? write.payload : [],
  );
}

function getContacts(writes: readonly WriteOperation[]): string[] {
  return getPartnerPayloads(writes)
    .flatMap(({ email, phone }) => [email, phone])
    .filter((contact) => contact !== null);
}

/** Counts the e-mails and phones in `writes` that none of the owner's partners has yet. */
export async function countNewContacts(
  database: Database,
  ownerId: string,
  writes: readonly WriteOperation[],
): Promise<number> {
  const contacts = getContacts(writes);
  if (contacts.length === 0) return 0;
  return (await queryRows({ database }, NEW_CONTACTS_SQL, { contacts, ownerId })).length;
}

/** Returns the write's `playedWithUserId` if that other account shares a session with the caller. */
export async function findCoPlayerIds(scope: CallerScope, write: PartnerWrite) {
  const { callerId } = scope;
  const candidateId = write.op === 'put' ? write.payload.playedWithUserId : null;
  if (!candidateId || candidateId === callerId) return new Set<string>();
  const rows = await queryRows<{ id: string }>(scope, CO_PLAYER_SQL, { callerId, candidateId });
  return new Set(rows.map(({ id }) => id));
}

export async function loadPartnerState(
  scope: CallerScope,
  writes: readonly PartnerWrite[],
): Promise<Omit<PartnerState, 'coPlayerIds'>> {
  const { database, transaction, callerId } = scope;
  const namedIds = writes.map((write) => write.payload.id);
  const owner = await database.User.findByPk(callerId, { rejectOnEmpty: true, transaction });
  const partners = await database.Partner.findAll({
    where: { [Op.or]: [{ id: namedIds }, { ownerId: callerId, deletedAt: null }] },
    raw: true,
    transaction,
  });
  const accounts = await queryRows<{ contact: string; id: string }>(scope, VERIFIED_CONTACTS_SQL, {
    callerId,
    contacts: getContacts(writes),
  });
  return {
    owner,
    partners: indexById(partners),
    accountIdsByContact: new Map(accounts.map(({ contact, id }) => [contact, id])),
  };
}
