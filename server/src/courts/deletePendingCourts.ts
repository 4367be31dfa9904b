import type { TransactionScope } from '../db/queries';
import { saveTombstones } from '../sync/tombstones';

export async function deletePendingCourts(
  scope: TransactionScope,
  filter: { id: string } | { addedBy: string },
): Promise<void> {
  const { database, transaction } = scope;
  const where = { ...filter, status: 'pending' };
  const courts = await database.Court.findAll({ attributes: ['id'], where, transaction });
  const courtIds = courts.map((court) => court.id);
  await saveTombstones(scope, 'courts', courtIds);
  await database.Court.destroy({ where, transaction });
}
