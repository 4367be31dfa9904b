import type { PartnerRow } from '../db/models/partners';
import { getOwnerChanges } from '../sync/changes';
import type { Writer, CallerScope } from '../sync/writer';
import { deleteAliases } from './aliasWriter';
import { updatePartnerSessions } from './linking';
import { findCoPlayerIds, loadPartnerState } from './partnerQueries';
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
  let storedRows = new Map(state.partners);

  function affectsSessions(row: PartnerRow): boolean {
    const storedRow = storedRows.get(row.id);
    return row.name !== storedRow?.name || row.linkedUserId !== storedRow.linkedUserId;
  }

  async function updateRows(rows: PartnerRow[]): Promise<void> {
    if (rows.length === 0) return;
    await database.Partner.bulkCreate(rows, {
      updateOnDuplicate: EDITABLE_ATTRIBUTES,
      transaction,
    });
    await updatePartnerSessions(scope, rows.filter(affectsSessions));
    const deletedIds = rows.flatMap((row) => (row.deletedAt ? row.id : []));
    if (deletedIds.length > 0) await deleteAliases(scope, { toPartnerId: deletedIds });
  }

  async function flushWrites(): Promise<void> {
    const changedRows = [...state.partners.values()].filter(
      (row) => row !== storedRows.get(row.id),
    );
    // Updates come first, because they can free a name that a new partner takes.
    await updateRows(changedRows.filter((row) => storedRows.has(row.id)));
    const newRows = changedRows.filter((row) => !storedRows.has(row.id));
    await database.Partner.bulkCreate(newRows, { transaction });
    scope.addChanges(getOwnerChanges('partners', changedRows));
    storedRows = new Map(state.partners);
  }

  async function applyWrite(write: PartnerWrite): Promise<void> {
    const coPlayerIds = await findCoPlayerIds(scope, write);
    const row = getNextPartner({ ...state, coPlayerIds }, write, scope.now);
    state.partners.set(row.id, row);
    // A new link changes who shares past sessions, which a later `playedWithUserId` depends on.
    const storedRow = storedRows.get(row.id);
    if (storedRow && storedRow.linkedUserId !== row.linkedUserId) await flushWrites();
  }

  return { applyWrite, flushWrites };
}
