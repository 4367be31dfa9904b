import { randomUUID } from 'node:crypto';

import type { Court, CourtSuggestion } from '@dinkbook/core';

import type { Database } from '../db/database';
import { runTransaction } from '../db/queries';
import { lockAccounts } from '../sync/locks';
import { buildSearchColumns } from './searchKeys';

/** Stores a pending court. A repeat of the same suggestion, as after a lost reply, adds nothing. */
export function suggestCourt(
  database: Database,
  authorId: string,
  suggestion: CourtSuggestion,
): Promise<Court> {
  const fields = {
    ...suggestion,
    lat: null,
    lng: null,
    courtsCount: null,
    status: 'pending' as const,
  };
  return runTransaction(database, async (scope) => {
    const { transaction } = scope;
    // The lock serializes this author's suggestions with each other and with account deletion.
    await lockAccounts(scope, [authorId], []);

    const row = { ...fields, addedBy: authorId };
    const storedCourt = await database.Court.findOne({ where: row, transaction });
    if (storedCourt) return { ...fields, id: storedCourt.id, distanceKm: null };

    const id = randomUUID();
    await database.Court.create(
      {
        ...row,
        ...buildSearchColumns({ ...suggestion, locality: null, regionAliases: null }),
        id,
        sourceIds: [`suggestion:${id}`],
        hasGeneratedName: false,
      },
      { transaction },
    );
    return { ...fields, id, distanceKm: null };
  });
}
