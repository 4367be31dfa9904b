export const DELETED = 'deleted';

/** The one field of each table by which the simulation tells its saves apart. */
const TRACKED_FIELDS = {
  users: 'displayName',
  partners: 'name',
  sessions: 'courtText',
  session_players: 'hidden',
};

interface LedgerEntry {
  table: string;
  recordId: string;
  /** The last confirmed save, then each later one that failed and so may or may not be stored. */
  allowedValues: unknown[];
  /** The value of the device's last write that got a final result from the server. */
  deliveredValue?: unknown;
}

/** Compares what one device's player saved with what that device delivered to the server. */
export function createSaveLedger(userId: string) {
  const entries = new Map<string, LedgerEntry>();
  const finalWriteIds = new Set<string>();

  function getEntry(table: string, recordId: string): LedgerEntry {
    const key = `${table}/${recordId}`;
    if (!entries.has(key)) entries.set(key, { table, recordId, allowedValues: [undefined] });
    return entries.get(key);
  }

  return {
    getEntries: () => [...entries.values()],

    async recordSave(table: string, recordId: string, value: unknown, saving: Promise<void>) {
      const entry = getEntry(table, recordId);
      entry.allowedValues.push(value);
      await saving;
      entry.allowedValues = [value];
    },

    recordDelivery({ id, table, op, payload }, status: number) {
      const mustBeSentAgain = table === 'sessions' && status === 424;
      if (mustBeSentAgain || finalWriteIds.has(id)) return;
      finalWriteIds.add(id);
      const entry = getEntry(table, payload.id ?? payload.sessionId ?? userId);
      // A delete is final, so a delayed put that follows it delivers nothing.
      if (entry.deliveredValue === DELETED) return;
      entry.deliveredValue = op === 'delete' ? DELETED : payload[TRACKED_FIELDS[table]];
    },

    /** For an action that may write the record as a side effect. */
    allowValue(table: string, recordId: string, value: unknown) {
      getEntry(table, recordId).allowedValues.push(value);
    },
  };
}
