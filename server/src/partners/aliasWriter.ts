import { createForbiddenError, type PersonAlias, type PlayerIdentity } from '@dinkbook/core';
import type { WhereOptions } from 'sequelize';

import type { PersonAliasRow } from '../db/models/partners';
import { queryRows } from '../db/queries';
import { getOwnerChanges, type ChangeScope } from '../sync/changes';
import { saveTombstones } from '../sync/tombstones';
import type { TableWrite, Writer, CallerScope } from '../sync/writer';
import { assertAliasPutAllowed, type AliasState } from './aliasState';

const CO_PLAYERS_SQL = `
  SELECT DISTINCT partner_id AS "partnerId", user_id AS "userId" FROM session_players
  WHERE position IS NOT NULL AND session_id IN (
    SELECT session_id FROM session_players WHERE partner_id = $partnerId AND position IS NOT NULL
    INTERSECT
    SELECT session_id FROM session_players WHERE user_id = $callerId AND position IS NOT NULL
  )`;

export async function deleteAliases(
  { database, transaction, addChanges }: ChangeScope,
  where: WhereOptions<PersonAliasRow>,
): Promise<void> {
  const aliases = await database.PersonAlias.findAll({ where, transaction });
  if (aliases.length === 0) return;
  await database.PersonAlias.destroy({ where, transaction });
  addChanges(getOwnerChanges('person_aliases', aliases));
}

async function loadAliasState(scope: CallerScope, alias: PersonAlias): Promise<AliasState> {
  const { database, transaction, callerId } = scope;
  const tombstone = await database.Tombstone.findOne({
    where: { tableName: 'person_aliases', recordId: alias.id },
    transaction,
  });
  return {
    ownerId: callerId,
    isDeleted: tombstone !== null,
    source: await database.Partner.findByPk(alias.fromPartnerId, { transaction }),
    target: await database.Partner.findByPk(alias.toPartnerId, { transaction }),
    aliases: await database.PersonAlias.findAll({ where: { ownerId: callerId }, transaction }),
    coPlayers: await queryRows<PlayerIdentity>(scope, CO_PLAYERS_SQL, {
      callerId,
      partnerId: alias.fromPartnerId,
    }),
  };
}

/** Alias writes are rare, so they are not batched. */
export function openAliasWriter(scope: CallerScope): Writer<TableWrite<'person_aliases'>> {
  const { database, transaction, callerId: ownerId } = scope;
  return {
    async applyWrite(write) {
      const { id } = write.payload;
      const stored = await database.PersonAlias.findByPk(id, { transaction });
      if (stored && stored.ownerId !== ownerId) throw createForbiddenError();
      if (write.op === 'delete') {
        await deleteAliases(scope, { id, ownerId });
        await saveTombstones(scope, 'person_aliases', [id]);
        return;
      }

      assertAliasPutAllowed(write.payload, await loadAliasState(scope, write.payload));
      await stored?.destroy({ transaction });
      await deleteAliases(scope, { ownerId, fromPartnerId: write.payload.fromPartnerId });
      const alias = await database.PersonAlias.create(
        { ...write.payload, ownerId },
        { transaction },
      );
      scope.addChanges(getOwnerChanges('person_aliases', [alias]));
    },
  };
}
