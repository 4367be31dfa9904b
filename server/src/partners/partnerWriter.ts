import type { PartnerRow } from '../db/models/partners';
import { getOwnerChanges } from '../sync/changes';
import type { Writer, CallerScope } from '../sync/writer';
import { deleteAliases } from './aliasWriter';
import { updatePartnerSessions } from './linking';
import { loadPartnerState } from './partnerQueries';
import { getNextPartner, type PartnerWrite } from './partnerState';

const EDITABLE_ATTRIBUTES: (keyof PartnerRow)[] = [
  'name',
  'nameKey',
  'email',
  'phone',
  'linkedUserId',
  'linkSource',
  'deletedAt',
];

export async function openPartnerWriter(
  scope: CallerScope,
  writes: readonly PartnerWrite[],
): Promise<Writer<PartnerWrite>> {
  const { database, transaction } = scope;
  const state = await loadPartnerState(scope, writes);
  const loadedRows = new Map(state.partners);

  function affectsSessions(row: PartnerRow): boolean {
    const loadedRow = loadedRows.get(row.id);
    return row.name !== loadedRow?.name || row.linkedUserId !== loadedRow.linkedUserId;
  }

  async function updateRows(rows: PartnerRow[]): Promise<void> {
    if (rows.length === 0) return;
    await database.Partner.bulkCreate(rows, {
      updateOnDuplicate: EDITABLE_ATTRIBUTES,
      transaction,
    });
    await updatePartnerSessions(scope, rows.filter(affectsSessions));
    const deletedIds = rows.flatMap((row) => (row.deletedAt ? row.id : []));
    await deleteAliases(scope, { toPartnerId: deletedIds });
  }

  return {
    applyWrite(write) {
      state.partners.set(write.payload.id, getNextPartner(state, write, scope.now));
    },

    async flushWrites() {
      const changedRows = [...state.partners.values()].filter(
        (row) => row !== loadedRows.get(row.id),
      );
      // Updates come first, because they can free a name that a new partner takes.
      await updateRows(changedRows.filter((row) => loadedRows.has(row.id)));
      const newRows = changedRows.filter((row) => !loadedRows.has(row.id));
      await database.Partner.bulkCreate(newRows, { transaction });
      scope.addChanges(getOwnerChanges('partners', changedRows));
    },
  };
}
